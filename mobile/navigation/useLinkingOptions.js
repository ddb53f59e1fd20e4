import { useMemo, useRef } from 'react';
import { Linking } from 'react-native';
import { useDevice } from '../contexts/AppContext.js';
import { STACK_ROUTES } from './routes/index.js';
import { TAB_ROUTES } from './TabNavigator.js';

function mapPathsByName(routes) {
  const linkedRoutes = routes.filter(({ path }) => path !== undefined);
  return Object.fromEntries(linkedRoutes.map(({ name, path }) => [name, path]));
}

const LINKING_CONFIG = {
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: mapPathsByName(TAB_ROUTES) }, ...mapPathsByName(STACK_ROUTES) },
};

/** Returns NavigationContainer's `linking`. A link that arrives while `isOnboarding` opens after. */
export function useLinkingOptions({ isOnboarding }) {
  const { links } = useDevice();
  const deferredUrlRef = useRef(null);

  return useMemo(() => {
    function deferUrls() {
      Linking.getInitialURL().then((url) => {
        deferredUrlRef.current ??= url;
      });
      return Linking.addEventListener('url', ({ url }) => {
        deferredUrlRef.current = url;
      });
    }

    function forwardUrls(openUrl) {
      if (deferredUrlRef.current) openUrl(deferredUrlRef.current);
      deferredUrlRef.current = null;
      return Linking.addEventListener('url', ({ url }) => openUrl(url));
    }

    return {
      enabled: !isOnboarding,
      prefixes: links.getDeepLinkPrefixes(),
      config: LINKING_CONFIG,
      // The default drops a launch URL that takes more than 150 ms to read.
      getInitialURL: () => Linking.getInitialURL(),
      subscribe(openUrl) {
        const subscription = isOnboarding ? deferUrls() : forwardUrls(openUrl);
        return () => subscription.remove();
      },
    };
  }, [isOnboarding, links]);
}
