import { parseApiUrl } from './apiUrl.js';

export const transport = {
  apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: !__DEV__ }),
  fetch: (url, options) => fetch(url, options),

  createSocket: (url, token) =>
    new WebSocket(url, [], { headers: { Authorization: `Bearer ${token}` } }),

  /** Returns a FormData value for `bytes`, in the form that Expo's fetch encodes as a file. */
  createFilePart: (bytes) => ({
    name: 'chunk',
    type: 'application/octet-stream',
    bytes: async () => bytes,
  }),
};
