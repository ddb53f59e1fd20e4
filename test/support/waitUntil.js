import { setTimeout as delay } from 'node:timers/promises';

const POLLING_INTERVAL_MS = 20;

/** Polls `getResult` and returns its first truthy result. */
export async function waitUntil(getResult, { timeoutMs = 20_000 } = {}) {
  const deadline = Date.now() + timeoutMs;
  while (true) {
    const result = await getResult();
    if (result) return result;
    if (Date.now() > deadline) {
      throw new Error(`Condition not met within ${timeoutMs} ms: ${getResult}`);
    }
    await delay(POLLING_INTERVAL_MS);
  }
}
