import { i18n } from '@majung/mobile/locales/index.js';
import { buildOnboardedStorage } from '../../support/phoneStorage.js';

export const VIEWPORTS = {
  regular: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
};

/** Runs in the page before each load. Only the first load gets the stored values. */
function installPreviewSetup({ storageValues = {}, secureValues, ...setup }) {
  const isFirstLoad = localStorage.length === 0;
  const changedConditions = JSON.parse(sessionStorage.getItem('changedConditions'));
  window.majungPreview = {
    ...setup,
    conditions: { ...setup.conditions, ...changedConditions },
    secureValues: isFirstLoad ? secureValues : {},
  };
  if (isFirstLoad) Object.assign(localStorage, storageValues);
}

/** Runs in the page. The changes also apply after a reload. */
function applyConditions(changes) {
  const changedConditions = JSON.parse(sessionStorage.getItem('changedConditions'));
  sessionStorage.setItem('changedConditions', JSON.stringify({ ...changedConditions, ...changes }));
  window.majungSimulator.setState(changes);
}

async function loadApp(page, url) {
  await page.goto(url);
  // The channels are registered once navigation is ready.
  await page.waitForFunction(() => window.majungSimulator?.getState().channelNames);
}

function collectErrors(page) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? String(error)));
  page.on('console', (message) => {
    // Chromium itself logs every failed request, including those that a test provokes.
    const isNetworkLog = /^(Failed to load resource|WebSocket connection)/.test(message.text());
    if (message.type() === 'error' && !isNetworkLog) errors.push(message.text());
  });
  return errors;
}

/**
 * Returns one simulated phone in Chromium, not yet loaded: a guest's, `user`'s, or with
 * `isFreshInstall` one before onboarding. `t` translates as the app does in `language`.
 */
export async function createBrowserApp(
  { browser, previewUrl, apiUrl },
  {
    user,
    settings,
    conditions,
    isFreshInstall,
    language = 'en',
    viewport = VIEWPORTS.regular,
    ...contextOptions
  } = {},
) {
  const browserContext = await browser.newContext({
    viewport,
    locale: language,
    timezoneId: 'Asia/Bangkok',
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
    ...contextOptions,
  });
  const storage = isFreshInstall ? {} : buildOnboardedStorage({ user, settings });
  await browserContext.addInitScript(installPreviewSetup, { apiUrl, conditions, ...storage });
  const page = await browserContext.newPage();

  return {
    page,
    language,
    t: i18n.getFixedT(language),
    errors: collectErrors(page),
    close: () => browserContext.close(),
    setConditions: (changes) => page.evaluate(applyConditions, changes),

    /** Starts the app cold at `link`. */
    async openLink(link = '/') {
      const pageErrorPromise = new Promise((_resolve, reject) => page.once('pageerror', reject));
      await Promise.race([loadApp(page, previewUrl + link), pageErrorPromise]);
    },

    /** Of several controls named `name`, the last is the topmost, as in a sheet. */
    pressControl: (name, role = 'button') =>
      page.getByRole(role, { name, exact: true }).last().click(),
    enterText: (label, text) =>
      page
        .getByLabel(label, { exact: true })
        .and(page.locator('input:visible, textarea:visible'))
        .last()
        .fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
  };
}
