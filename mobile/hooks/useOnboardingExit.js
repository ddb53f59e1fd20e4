import { CommonActions, useNavigation } from '@react-navigation/native';

const ONBOARDING_ROUTE_NAMES = ['Welcome', 'CountrySetup', 'SignIn', 'CodeEntry', 'ProfileSetup'];

/** Returns a function that goes back to the screen that asked for sign-in, or else to Home. */
export function useOnboardingExit() {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch((state) => {
      const otherRoutes = state.routes.filter(({ name }) => !ONBOARDING_ROUTE_NAMES.includes(name));
      const routes = otherRoutes.length > 0 ? otherRoutes : [{ name: 'Tabs' }];
      return CommonActions.reset({ index: routes.length - 1, routes });
    });
}
