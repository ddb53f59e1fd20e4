import { CommonActions, useNavigation } from '@react-navigation/native';
import { settingsStore } from '../state/settingsStore.js';
import { useStoreApi } from '../state/storeHooks.js';

const ONBOARDING_ROUTE_NAMES = ['Welcome', 'CountrySetup', 'SignIn', 'CodeEntry', 'ProfileSetup'];

/** Returns a function that ends onboarding, at the screen that asked for sign-in or else at Home. */
export function useOnboardingExit() {
  const navigation = useNavigation();
  const settings = useStoreApi(settingsStore);

  return function exitOnboarding() {
    settings.setState({ hasOnboarded: true });
    navigation.dispatch((state) => {
      const otherRoutes = state.routes.filter(({ name }) => !ONBOARDING_ROUTE_NAMES.includes(name));
      const routes = otherRoutes.length > 0 ? otherRoutes : [{ name: 'Tabs' }];
      return CommonActions.reset({ index: routes.length - 1, routes });
    });
  };
}
