import { createURL, openSettings, openURL } from 'expo-linking';

export const links = {
  getDeepLinkPrefixes: () => [createURL('/')],
  /** Rejects when no installed app handles the URL. */
  openUrl: openURL,
  openSettings,
};
