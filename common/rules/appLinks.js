/** Returns the store URL for `platform` (`ios` or `android`), else the website, else null. */
export function getAppLinkUrl({ iosUrl, androidUrl, webUrl }, platform) {
  return { ios: iosUrl, android: androidUrl }[platform] ?? webUrl ?? null;
}
