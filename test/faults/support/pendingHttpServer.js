import { startMockHttpServer } from '../../support/mockHttpServer.js';
import { waitUntil } from '../../support/waitUntil.js';

/** Starts a server that answers nothing. `waitForRequest` resolves to the first open response. */
export async function startPendingHttpServer(t) {
  const responses = [];
  const url = await startMockHttpServer(t, (_request, response) => responses.push(response));
  return { url, waitForRequest: () => waitUntil(() => responses[0]) };
}
