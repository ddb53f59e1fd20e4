import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import ErrorBoundary from './components/app/ErrorBoundary.js';
import ToastHost from './components/app/ToastHost.js';
import RootNavigator from './navigation/RootNavigator.js';
import RuntimeProvider from './RuntimeProvider.js';
import CrashScreen from './screens/app/CrashScreen.js';

export default function App({ deviceAdapters }) {
  const { SafeAreaProvider } = deviceAdapters;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <RuntimeProvider device={deviceAdapters}>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <RootNavigator />
            </ErrorBoundary>
            <ToastHost />
          </RuntimeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
