/** Reduces Expo's response to a permission request to `granted` or `denied`. */
export function toPermissionStatus({ granted }) {
  return granted ? 'granted' : 'denied';
}

/**
 * Returns an adapter's `getPermission` and `requestPermission`. The status is `undetermined` while
 * a request would show the system prompt, unless the user has refused since the app was launched.
 */
export function createPermissionMethods(getResponse, requestResponse) {
  let wasRefused = false;
  return {
    // Android's own `status` is also `denied` before the first notification prompt, and after
    // "Only this time" has expired.
    async getPermission() {
      const response = await getResponse();
      const canPrompt = !response.granted && response.canAskAgain && !wasRefused;
      return canPrompt ? 'undetermined' : toPermissionStatus(response);
    },

    async requestPermission() {
      const response = await requestResponse();
      wasRefused = !response.granted;
      return toPermissionStatus(response);
    },
  };
}
