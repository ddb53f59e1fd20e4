import { ApiError } from '@majung/common/ApiError.js';

const DEFAULT_TIMEOUT_MS = 15_000;
const HTTP_METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/** A refusal is a 4xx response: its message is shown, and the request is not repeated. */
export function isRefusal(error) {
  return error.status >= 400 && error.status < 500;
}

function buildQueryString(query = {}) {
  const entries = Object.entries(query).filter(([, value]) => (value ?? '') !== '');
  return entries.length > 0 ? `?${new URLSearchParams(entries)}` : '';
}

function parseResponse(status, text) {
  let body;
  try {
    body = status === 204 ? null : JSON.parse(text);
  } catch {
    // A proxy or a hotel's sign-in page answered in place of the API.
    throw new ApiError('SERVICE_UNAVAILABLE', `The HTTP ${status} response is not JSON`);
  }
  if (status < 400) return body;
  throw Object.assign(new ApiError(body.code, body.message, body.details), { status });
}

/**
 * Returns `{ get, post, put, patch, delete }`, each `(path, { query, body, signal, timeoutMs })`.
 * A `body` is sent as JSON unless it is FormData. Every failure is an ApiError.
 */
export function createApiClient({ transport, getToken = () => null, onUnauthenticated }) {
  async function sendRequest(
    method,
    path,
    { query, body, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = {},
  ) {
    const token = getToken();
    const isJson = body !== undefined && !(body instanceof FormData);
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);

    let response;
    let text;
    try {
      response = await transport.fetch(transport.apiUrl + path + buildQueryString(query), {
        method: method.toUpperCase(),
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(isJson && { 'Content-Type': 'application/json' }),
        },
        body: isJson ? JSON.stringify(body) : body,
        signal: controller.signal,
      });
      text = await response.text();
    } catch (error) {
      const hasTimedOut = controller.signal.aborted && !signal?.aborted;
      throw new ApiError(
        hasTimedOut ? 'TIMEOUT' : 'NETWORK_FAILED',
        `${method} ${path}: ${error.message}`,
      );
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }

    if (response.status === 401 && token) onUnauthenticated?.();
    return parseResponse(response.status, text);
  }

  return Object.fromEntries(
    HTTP_METHODS.map((method) => [method, (path, options) => sendRequest(method, path, options)]),
  );
}
