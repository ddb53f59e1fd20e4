import path from 'node:path';
import { VIEWPORTS } from '../browser/support/browserApp.js';
import { areImagesLoaded, listOverflowingTexts, listUnlabeledControls } from './pageChecks.js';

const SETTLING_DELAY_MS = 400;
const SERVER_ERROR = {
  status: 503,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { code: 'SERVICE_UNAVAILABLE' },
};

async function waitForContent({ page, t }) {
  await page
    .getByLabel(t('states.loading'), { exact: true })
    .filter({ visible: true })
    .first()
    .waitFor({ state: 'hidden' });
}

async function reachState(app, { link, state, prepareScreen }, scenarioContext) {
  const apiPattern = `${scenarioContext.server.url}/**`;
  if (state === 'loading') await app.page.route(apiPattern, () => {});
  if (state === 'error') await app.page.route(apiPattern, (route) => route.fulfill(SERVER_ERROR));

  await app.openLink(typeof link === 'function' ? await link(scenarioContext) : link);
  await prepareScreen?.(app, scenarioContext);
  if (state !== 'loading') await waitForContent(app);
  if (state === 'offline') await app.setConditions({ connectionType: 'none' });
}

async function listLayoutProblems(page, size) {
  const overflowingTexts = await page.evaluate(listOverflowingTexts);
  const unlabeledControls = await page.evaluate(listUnlabeledControls);
  return [
    ...overflowingTexts.map((text) => `Horizontal overflow at the ${size} size: ${text}`),
    ...unlabeledControls.map((markup) => `Control without a label: ${markup}`),
  ];
}

async function resolveUser({ server, users }, user) {
  return typeof user === 'function' ? user({ server, users }) : users[user];
}

/**
 * Saves a picture of `scenario` at each size and returns the problems found. A scenario has:
 * - `name`, and `route`: the navigator's name of the screen that it shows
 * - `user`: a demo user's key, or `({ server, users }) => user`; absent for a guest
 * - `link`: a path, or `({ server, users, user }) => path`
 * - `state`: `loading` (no response), `error` (503) or `offline` (after loading)
 * - `prepareScreen(app, { server, users, user })`: steps to take before the picture
 * - `settings`, `conditions` and `isFreshInstall`, as for `createBrowserApp`
 */
export async function captureScenario(environment, scenario, { language, sizes, outputDirectory }) {
  const { server, users } = environment;
  const { name, state, settings, conditions, isFreshInstall } = scenario;
  const user = await resolveUser(environment, scenario.user);
  const app = await environment.createApp({
    user,
    settings,
    conditions,
    isFreshInstall,
    language,
    viewport: VIEWPORTS[sizes[0]],
    deviceScaleFactor: 2,
  });

  const problems = [];
  const recordError = (error) => problems.push(error.message);
  await reachState(app, scenario, { server, users, user }).catch(recordError);
  // Loading the app costs far more than a picture, so one page is resized to each size.
  for (const size of sizes) {
    await app.page.setViewportSize(VIEWPORTS[size]);
    await app.page.waitForTimeout(SETTLING_DELAY_MS);
    if (state !== 'loading') await app.page.waitForFunction(areImagesLoaded).catch(recordError);
    await app.page.screenshot({
      path: path.join(outputDirectory, `${name}.${language}.${size}.png`),
    });
    problems.push(...(await listLayoutProblems(app.page, size)));
  }
  await app.close();
  return [...problems, ...app.errors].map((problem) => `${name}.${language}: ${problem}`);
}
