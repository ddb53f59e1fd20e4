/**
 * Returns what a phone stores after onboarding, as `{ storageValues, secureValues }`: with
 * `settings` changed from their defaults, and signed in as `user` if there is one.
 */
export function buildOnboardedStorage({ user, settings }) {
  const state = {
    hasOnboarded: true,
    ...(user && { homeCountry: user.homeCountry, currentCountry: user.currentCountry }),
    ...settings,
  };
  const { token, ...account } = user ?? {};
  return {
    storageValues: { 'store/device/settings': JSON.stringify({ state, version: 0 }) },
    secureValues: user ? { session: JSON.stringify({ token, account }) } : {},
  };
}
