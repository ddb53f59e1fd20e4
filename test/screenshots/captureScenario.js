import path from 'node:path';
import { VIEWPORTS } from '../browser/support/browserApp.js';
import {
  areImagesLoaded,
  listClippedTexts,
  listOverflowingTexts,
  listUnlabeledControls,
  scaleText,
} from './pageChecks.js';
import { STATES } from './states.js';

// Text stays enlarged, so that size comes last.
export const SIZES = {
  regular: { viewport: VIEWPORTS.regular },
  small: { viewport: VIEWPORTS.small },
  'large-text': { viewport: VIEWPORTS.regular, fontScale: 1.3 },
};

const SETTLING_DELAY_MS = 400;

async function waitForMarker(app, state, visibility) {
  await STATES[state]
    ?.getMarker?.(app)
    .filter({ visible: true })
    .first()
    .waitFor({ state: visibility });
}

async function reachState(app, { link, state, prepareScreen }, scenarioContext) {
  const handleRequest = STATES[state]?.handleRequest;
  if (handleRequest) await app.page.route(`${scenarioContext.server.url}/**`, handleRequest);

  await app.openLink(typeof link === 'function' ? await link(scenarioContext) : link);
  await prepareScreen?.(app, scenarioContext);
  await waitForMarker(app, state, 'visible');
  if (state !== 'loading') await waitForMarker(app, 'loading', 'hidden');
  if (state === 'offline') await app.setConditions({ connectionType: 'none' });
}

async function applySize(page, { viewport, fontScale }) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(SETTLING_DELAY_MS);
  if (!fontScale) return;
  await page.evaluate(scaleText, fontScale);
  await page.waitForTimeout(SETTLING_DELAY_MS);
}

async function listLayoutProblems(page, size) {
  const overflowingTexts = await page.evaluate(listOverflowingTexts);
  const clippedTexts = await page.evaluate(listClippedTexts);
  const unlabeledControls = await page.evaluate(listUnlabeledControls);
  return [
    ...overflowingTexts.map((text) => `Horizontal overflow at the ${size} size: ${text}`),
    ...clippedTexts.map((text) => `Clipped text at the ${size} size: ${text}`),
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
 * - `state`: a key of `STATES`; or `otherStates`, in each of which it is captured again
 * - `prepareScreen(app, { server, users, user })`: steps to take before the picture
 * - `settings`, `conditions` and `isFreshInstall`, as for `createBrowserApp`
 */
export async function captureScenario(environment, scenario, { language, sizes, outputDirectory }) {
  const { server, users } = environment;
  const { name, state, settings, conditions, isFreshInstall } = scenario;
  const user = await resolveUser(environment, scenario.user);
  const app = await environment.createApp({
    user: state === 'guest' ? undefined : user,
    settings,
    conditions,
    isFreshInstall,
    language,
    viewport: SIZES[sizes[0]].viewport,
    deviceScaleFactor: 2,
  });

  const problems = [];
  const recordError = (error) => problems.push(error.message);
  await reachState(app, scenario, { server, users, user }).catch(recordError);
  // Loading the app costs far more than a picture, so one page is resized to each size.
  for (const size of sizes) {
    await applySize(app.page, SIZES[size]);
    if (state !== 'loading') await app.page.waitForFunction(areImagesLoaded).catch(recordError);
    await app.page.screenshot({
      path: path.join(outputDirectory, `${name}.${language}.${size}.png`),
    });
    problems.push(...(await listLayoutProblems(app.page, size)));
  }
  await app.page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.close();
  return [...problems, ...app.errors].map((problem) => `${name}.${language}: ${problem}`);
}
