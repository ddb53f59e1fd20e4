import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { chromium } from 'playwright-core';
import which from 'which';
import { startTestServer } from '../../support/testServer.js';
import { createBrowserApp } from './browserApp.js';
import { servePreview } from './previewBuild.js';

// The headless shell opens a page at half the cost, because it has no browser interface to draw.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return chromium.launch({
    executablePath,
    args: ['--autoplay-policy=no-user-gesture-required', '--disable-gpu', '--disable-quic'],
  });
}

/** Starts the backend with the demo `seeds`, the preview and Chromium. `users` are the demo users. */
export async function startBrowserEnvironment({ seeds = [], ...serverOptions } = {}) {
  const [server, preview, browser] = await Promise.all([
    startTestServer({ runsJobs: true, servesBrowser: true, ...serverOptions }),
    servePreview(),
    launchChromium(),
  ]);

  async function stopEnvironment() {
    await browser.close();
    preview.stop();
    await server.stop();
  }

  try {
    return {
      server,
      users: await server.seedDemoData(seeds),
      createApp: (options) =>
        createBrowserApp({ browser, previewUrl: preview.url, apiUrl: server.url }, options),
      stop: stopEnvironment,
    };
  } catch (error) {
    await stopEnvironment();
    throw error;
  }
}

/** Starts an environment for a test file. A test fails if an app that it launched logs an error. */
export async function setUpBrowserTests(options) {
  const { server, users, createApp, stop } = await startBrowserEnvironment(options);
  const openApps = [];

  after(stop);
  afterEach(async () => {
    const apps = openApps.splice(0);
    await Promise.all(apps.map((app) => app.close()));
    assert.deepEqual(
      apps.flatMap((app) => app.errors),
      [],
    );
  });

  async function launchApp({ link, ...appOptions } = {}) {
    const app = await createApp(appOptions);
    openApps.push(app);
    await app.openLink(link);
    return app;
  }
  return { server, users, launchApp };
}
