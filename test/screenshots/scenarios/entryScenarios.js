import { addDays } from '@majung/common/rules/dates.js';
import { getZonedDate } from '@majung/common/rules/timeZones.js';
import { toBuffer as renderQrCode } from 'qrcode';

const TODAY = getZonedDate(new Date(), 'Asia/Bangkok');
const LONG_NAME = { surname: 'FERNANDEZ DE LA CRUZ', givenNames: 'MARIA ALEXANDRA JOSEPHINE' };

/** Returns a scenario that opens `link` on a phone with the sample trip, changed by `sample`. */
function createSampleScenario({ sample, link = '/entry', prepareScreen, ...scenario }) {
  return {
    ...scenario,
    link: '/entry',
    async prepareScreen(app) {
      await app.page.evaluate((options) => window.majungStoreSampleTrip(options), sample);
      await app.openLink(link);
      await prepareScreen?.(app);
    },
  };
}

const createPressStep = (key) => (app) => app.pressControl(app.t(key));
const autofillForm = createPressStep('declaration.autofill');
const openPassportForm = createPressStep('vault.addPassport');
const markFiled = createPressStep('filing.markFiled');

function scrollToText(app, text) {
  const element = app.page.getByText(text).filter({ visible: true }).first();
  return element.evaluate((node) => node.scrollIntoView({ block: 'center' }));
}

async function addConfirmationImage(app) {
  await markFiled(app);
  const fileChooserPromise = app.page.waitForEvent('filechooser');
  await app.pressControl(app.t('filing.addImage'));
  const buffer = await renderQrCode('Sample arrival card confirmation', { width: 800 });
  await (await fileChooserPromise).setFiles({ name: 'qr.png', mimeType: 'image/png', buffer });
  await app.waitForText(app.t('filing.replaceImage'));
}

const SAMPLE_SCENARIOS = [
  { name: 'checklist', route: 'EntryPrep' },
  { name: 'checklist-locked', route: 'EntryPrep', conditions: { deviceLock: 'rejects' } },
  {
    name: 'checklist-warnings',
    route: 'EntryPrep',
    sample: {
      passportChanges: { ...LONG_NAME, nationality: 'USA', expiryDate: addDays(TODAY, 155) },
      tripChanges: { departureDate: addDays(TODAY, 60) },
    },
  },
  {
    name: 'checklist-notifications-denied',
    route: 'EntryPrep',
    state: 'denied',
    conditions: { notificationPermission: 'denied' },
    prepareScreen: (app) => scrollToText(app, app.t('checklist.notificationsDenied')),
  },
  {
    name: 'passports',
    route: 'EntryPrep',
    prepareScreen: (app) => scrollToText(app, app.t('vault.addPassport')),
  },
  { name: 'stay', route: 'EntryPrep', sample: { daysUntilArrival: -12 } },
  { name: 'home-before-arrival', route: 'Home', prepareScreen: createPressStep('common.back') },
  {
    name: 'home-stay',
    route: 'Home',
    settings: { currentCountry: 'LA' },
    sample: { daysUntilArrival: -12 },
    prepareScreen: createPressStep('common.back'),
  },
  {
    name: 'emergency-during-trip',
    route: 'Emergency',
    link: '/emergency',
    settings: { currentCountry: 'LA' },
    sample: { daysUntilArrival: -12 },
  },
  {
    name: 'passport-form-filled',
    route: 'PassportForm',
    prepareScreen: (app) => app.pressControl(/^KIM MINJI/),
  },
  { name: 'trip-form', route: 'TripForm', link: '/entry/trip' },
  { name: 'form', route: 'Declaration', link: '/entry/forms/TH', prepareScreen: autofillForm },
  {
    name: 'form-help',
    route: 'Declaration',
    link: '/entry/forms/TH',
    async prepareScreen(app) {
      await autofillForm(app);
      await app.pressControl(app.t('declaration.helpFor', { label: app.t('passport.number') }));
    },
  },
  {
    name: 'form-expired-passport',
    route: 'Declaration',
    link: '/entry/forms/TH',
    sample: { passportChanges: { ...LONG_NAME, expiryDate: addDays(TODAY, -30) } },
    prepareScreen: autofillForm,
  },
  {
    name: 'form-hangul-address',
    route: 'Declaration',
    link: '/entry/forms/TH',
    sample: { tripChanges: { accommodationAddress: '방콕 짜런끄룽 로드 48' } },
    async prepareScreen(app) {
      await autofillForm(app);
      await scrollToText(app, app.t('validation.englishOnly'));
    },
  },
  {
    name: 'form-filing',
    route: 'Declaration',
    link: '/entry/forms/VN',
    sample: { tripChanges: { destination: 'VN' } },
    prepareScreen: (app) => scrollToText(app, app.t('filing.markFiled')),
  },
  { name: 'confirmation-empty', route: 'FilingConfirmation', prepareScreen: markFiled },
  {
    name: 'confirmation-photos-denied',
    route: 'FilingConfirmation',
    state: 'denied',
    conditions: { photoPermission: 'denied' },
    async prepareScreen(app) {
      await markFiled(app);
      await app.pressControl(app.t('filing.addImage'));
    },
  },
  { name: 'confirmation', route: 'FilingConfirmation', prepareScreen: addConfirmationImage },
];

export default {
  name: 'entry',
  seeds: ['feeds'],
  scenarios: [
    { name: 'empty', route: 'EntryPrep', link: '/entry' },
    {
      name: 'no-device-lock',
      route: 'EntryPrep',
      link: '/entry',
      conditions: { deviceLock: 'none' },
    },
    { name: 'form-without-passport', route: 'Declaration', link: '/entry/forms/LA' },
    {
      name: 'passport-form',
      route: 'PassportForm',
      link: '/entry',
      prepareScreen: openPassportForm,
    },
    {
      name: 'passport-form-invalid',
      route: 'PassportForm',
      link: '/entry',
      async prepareScreen(app) {
        await openPassportForm(app);
        await app.enterText(app.t('passport.surname'), '홍');
        await app.enterText(app.t('passport.birthDate'), '03/04/1991');
        await app.pressControl(app.t('passport.save'));
      },
    },
    ...SAMPLE_SCENARIOS.map(createSampleScenario),
  ],
};
