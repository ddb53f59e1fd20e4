import { createApiClient } from './apiClient.js';

function createClient(fetch, options) {
  return createApiClient({ transport: { apiUrl: 'https://api.test', fetch }, ...options });
}

const createFetch = (status, text) => jest.fn(async () => ({ status, text: async () => text }));

test('encodes query values and omits empty ones', async () => {
  const fetch = createFetch(200, '{}');
  await createClient(fetch).get('/cities', { query: { query: 'a&b', cursor: null, limit: 0 } });
  expect(fetch.mock.calls[0][0]).toBe('https://api.test/cities?query=a%26b&limit=0');
});

test('a request without a response ends as a timeout', async () => {
  const fetchUntilAborted = (_url, { signal }) =>
    new Promise((_resolve, reject) =>
      signal.addEventListener('abort', () => reject(signal.reason)),
    );
  await expect(
    createClient(fetchUntilAborted).get('/rates', { timeoutMs: 1 }),
  ).rejects.toMatchObject({ code: 'TIMEOUT' });
});

test("a refusal carries the server's code and details", async () => {
  const body = { code: 'CODE_INCORRECT', message: 'code does not match', details: { count: 2 } };
  await expect(
    createClient(createFetch(400, JSON.stringify(body))).post('/auth/verify'),
  ).rejects.toMatchObject({ ...body, status: 400 });
});

test("a captive portal's page is a failure to reach the server", async () => {
  await expect(createClient(createFetch(200, '<html>')).get('/rates')).rejects.toMatchObject({
    code: 'SERVICE_UNAVAILABLE',
  });
});
