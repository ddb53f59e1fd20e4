import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsRestoring } from '@tanstack/react-query';
import { Fragment, useState } from 'react';
import BackgroundTasks from '../components/app/BackgroundTasks.js';
import { useDevice } from '../contexts/AppContext.js';
import SheetHost from '../modals/SheetHost.js';
import { useSettings } from '../state/settingsStore.js';
import { colors } from '../theme/index.js';
import { STACK_ROUTES } from './routes/index.js';
import TabNavigator from './TabNavigator.js';
import { useLinkingOptions } from './useLinkingOptions.js';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primaryText, background: colors.background },
};

/** Remounts a screen when a link gives it another record, so that no draft carries over. */
function renderScreenLayout({ route, children }) {
  return <Fragment key={route.params?.id}>{children}</Fragment>;
}

export default function RootNavigator() {
  const { StatusBar } = useDevice();
  const { hasOnboarded } = useSettings();
  const [isReady, setIsReady] = useState(false);
  // `hasOnboarded` is set earlier, while the onboarding screens are still the whole stack.
  const [isOnboarding, setIsOnboarding] = useState(!hasOnboarded);
  const linking = useLinkingOptions({ isOnboarding });

  function handleStateChange(state) {
    if (state?.routes[0].name === 'Tabs') setIsOnboarding(false);
  }

  if (useIsRestoring()) return null;
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      linking={linking}
      onReady={() => setIsReady(true)}
      onStateChange={handleStateChange}
    >
      <StatusBar style="dark" />
      <SheetHost>
        <Stack.Navigator
          initialRouteName={hasOnboarded ? 'Tabs' : 'Welcome'}
          screenOptions={{ headerShown: false }}
          screenLayout={renderScreenLayout}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {STACK_ROUTES.map(({ name, component, options }) => (
            <Stack.Screen key={name} name={name} component={component} options={options} />
          ))}
        </Stack.Navigator>
      </SheetHost>
      {isReady && <BackgroundTasks />}
    </NavigationContainer>
  );
}
