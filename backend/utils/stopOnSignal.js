// Longer than the waits for requests and for jobs together.
const STOP_TIMEOUT_MS = 45_000;

function exitAfterTimeout() {
  console.error(`Shutdown did not finish within ${STOP_TIMEOUT_MS} ms`);
  process.exit(1);
}

/** Calls `stop` on the first SIGTERM or SIGINT, then exits the process. */
export function stopOnSignal(stop) {
  async function stopAndExit() {
    setTimeout(exitAfterTimeout, STOP_TIMEOUT_MS);
    await stop();
    process.exit(0);
  }
  let stopPromise;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      stopPromise ??= stopAndExit();
    });
  }
}
