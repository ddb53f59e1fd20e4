import { test } from 'node:test';
import { setUpBrowserTests } from './support/browserEnvironment.js';

const { server, users, launchApp } = await setUpBrowserTests({ seeds: ['feeds'] });

test('Home draws from the cache before any response', async () => {
  const app = await launchApp({ user: users.traveler });
  await app.page.waitForFunction(() =>
    ['previousClose', 'weatherCode'].every((field) => localStorage.queryCache?.includes(field)),
  );

  // A route that is never continued leaves its request pending.
  await app.page.route(`${server.url}/**`, () => {});
  await app.openLink('/');

  await app.waitForText(/\d\.\d\d%/);
  await app.page.getByRole('button', { name: /^Bangkok: low/ }).waitFor();
});
