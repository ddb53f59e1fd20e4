import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { application } from './application.js';

// NetInfo's reachability check would call a Google server. A failed API request says the same.
configure({ reachabilityShouldRun: () => false });

/** A connection type is NetInfo's: `wifi`, `cellular`, `vpn`, `unknown`, `none` and others. */
export const network = {
  getConnectionType: async () => (await refresh()).type,

  subscribeToConnectionType(listener) {
    const unsubscribeFromType = addEventListener(({ type }) => listener(type));
    // iOS does not report a change that happens while the app is suspended.
    const unsubscribeFromForeground = application.subscribeToForeground((isInForeground) => {
      if (isInForeground) refresh();
    });
    return () => {
      unsubscribeFromType();
      unsubscribeFromForeground();
    };
  },
};
