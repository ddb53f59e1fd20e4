/**
 * Starts the real backend, with its job workers, for a test file. The returned object has the
 * properties of `startTestServer`'s result from the first test on.
 */
export function setUpAppTestServer(options) {
  const server = {};
  beforeAll(async () => {
    const { startTestServer } = await global.nodeRealm.importModule('test/support/testServer.js');
    Object.assign(server, await startTestServer({ runsJobs: true, ...options }));
  });
  afterEach(() => server.clock.resetTime());
  afterAll(() => server.stop());
  return server;
}
