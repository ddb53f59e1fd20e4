import { parseApiUrl } from '../device/apiUrl.js';

/** Stops a release build whose API URL the app would refuse at launch. */
export default function withReleaseApiUrlCheck(config) {
  if (process.env.NODE_ENV === 'production') {
    parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: true });
  }
  return config;
}
