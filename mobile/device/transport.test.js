import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';

function loadTransport(apiUrl, { isRelease = false } = {}) {
  jest.replaceProperty(global, '__DEV__', !isRelease);
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: apiUrl });
  let transport;
  jest.isolateModules(() => {
    ({ transport } = require('./transport.js'));
  });
  return transport;
}

afterEach(() => {
  jest.replaceProperty(global, '__DEV__', true);
});

test('a development build accepts an http API URL', () => {
  expect(loadTransport('http://localhost:3000').apiUrl).toBe('http://localhost:3000');
});

test('a trailing slash is removed from the API URL', () => {
  const { apiUrl } = loadTransport('https://api.majung.test/', { isRelease: true });
  expect(apiUrl).toBe('https://api.majung.test');
});

test.each(['http://api.majung.test', 'api.majung.test', 'https://', ''])(
  'a release build refuses the API URL "%s" and names the setting',
  (apiUrl) => {
    expect(() => loadTransport(apiUrl, { isRelease: true })).toThrow('EXPO_PUBLIC_API_URL');
  },
);

test('a socket carries the token in a header', () => {
  global.WebSocket = jest.fn();
  loadTransport('https://api.majung.test').createSocket('wss://api.majung.test/ws', 'token');
  expect(global.WebSocket).toHaveBeenCalledWith('wss://api.majung.test/ws', [], {
    headers: { Authorization: 'Bearer token' },
  });
});

test("Expo's fetch encodes a file part as a file", async () => {
  const { createFilePart } = loadTransport('https://api.majung.test');
  const form = new Map([['chunk', createFilePart(new TextEncoder().encode('JPEG'))]]);
  const { body } = await convertFormDataAsync(form);
  expect(Buffer.from(body).toString()).toContain(
    'filename="chunk"\r\ncontent-type: application/octet-stream\r\n\r\nJPEG\r\n',
  );
});
