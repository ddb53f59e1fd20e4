import { THAILAND } from '@majung/common/content/countries/thailand.js';
import { THAILAND_DECLARATION } from '@majung/common/content/declarations/thailand.js';
import { QUERY_STATES } from '../states.js';

const findText = (app, text) =>
  app.page.getByText(text, { exact: true }).filter({ visible: true }).last();

/** A step's `text` is a message key, or a `{ ko, en }` text from the content. */
const resolveText = (app, text) => (typeof text === 'string' ? app.t(text) : text[app.language]);
const pressText = (text) => (app) => findText(app, resolveText(app, text)).click();
const pressTab = (key) => (app) => app.pressControl(app.t(key), 'tab');
const scrollToText = (text) => (app) =>
  findText(app, resolveText(app, text)).evaluate((element) => {
    element.style.scrollMarginTop = '28px';
    element.scrollIntoView();
  });

function runSteps(...steps) {
  return async (app) => {
    for (const runStep of steps) await runStep(app);
  };
}

// Only a country that is not bundled, such as the demo data's Cambodia, waits for the server.
const UNBUNDLED_COUNTRY_STATES = ['loading', 'error'];
const ADMIN_STATES = [...QUERY_STATES, 'guest'];

const countryInfo = { route: 'CountryInfo', link: '/countries/TH' };
const emergency = { route: 'Emergency', link: '/emergency' };
const placeMap = {
  ...countryInfo,
  route: 'PlaceMap',
  prepareScreen: pressText(THAILAND.attractions[2].name),
};
const adminCountries = { route: 'AdminCountries', link: '/admin/countries', user: 'admin' };
const adminCountry = { route: 'AdminCountry', link: '/admin/countries/TH', user: 'admin' };
const adminItems = { ...adminCountry, route: 'AdminRecordItems' };
const adminForm = { ...adminCountry, route: 'AdminRecordForm' };

const openFormTab = pressText('countryAdmin.collections.declarationTemplates');
const openPart = (partName) => pressText(`countryAdmin.parts.${partName}`);
const sexQuestion = THAILAND_DECLARATION.fields.find(({ passportKey }) => passportKey === 'sex');
const openQuestion = runSteps(openFormTab, openPart('questions'), pressText(sexQuestion.label));

export default {
  name: 'country',
  seeds: ['countries'],
  // AdminRecordItems opens only from an overview that has already loaded its record.
  unreachableStates: { AdminRecordItems: ['loading', 'error'] },
  scenarios: [
    { ...countryInfo, name: 'info', state: 'offline' },
    {
      ...countryInfo,
      name: 'info-power',
      link: '/countries/LA',
      settings: { homeCountry: 'US' },
      prepareScreen: pressTab('countryInfo.tabs.power'),
    },
    {
      ...countryInfo,
      name: 'info-attractions',
      prepareScreen: pressTab('countryInfo.tabs.attractions'),
    },
    {
      ...countryInfo,
      name: 'info-unknown-nationality',
      link: '/countries/KH',
      settings: { homeCountry: 'VC' },
      otherStates: UNBUNDLED_COUNTRY_STATES,
    },
    { ...countryInfo, name: 'info-missing', link: '/countries/FR' },
    { name: 'app-links', route: 'AppLinks', link: '/countries/TH/apps', state: 'offline' },
    {
      name: 'app-links-empty',
      route: 'AppLinks',
      link: '/countries/KH/apps',
      otherStates: UNBUNDLED_COUNTRY_STATES,
    },
    { ...emergency, name: 'emergency', state: 'offline' },
    { ...emergency, name: 'emergency-disputed', settings: { currentCountry: 'LA' } },
    {
      ...emergency,
      name: 'emergency-location-denied',
      state: 'denied',
      conditions: { locationPermission: 'denied' },
      prepareScreen: scrollToText('emergency.position.title'),
    },
    { ...emergency, name: 'emergency-phrases', prepareScreen: pressTab('emergency.tabs.phrases') },
    {
      ...emergency,
      name: 'emergency-korea',
      settings: { homeCountry: 'US', currentCountry: 'KR' },
      prepareScreen: scrollToText('emergency.accommodation.title'),
    },
    {
      ...emergency,
      name: 'emergency-source-sheet',
      prepareScreen: (app) => app.pressControl(app.t('verification.sourceTitle')),
    },
    {
      ...emergency,
      name: 'emergency-added-country',
      link: '/emergency?id=KH',
      otherStates: UNBUNDLED_COUNTRY_STATES,
    },
    { ...placeMap, name: 'map' },
    {
      ...placeMap,
      name: 'map-approximate-offline',
      state: 'offline',
      prepareScreen: pressText('countryInfo.missions.showArea'),
    },
    { ...placeMap, name: 'map-without-key', conditions: { hasMapKey: false } },
    { ...adminCountries, name: 'admin-countries', otherStates: ADMIN_STATES },
    { ...adminCountry, name: 'admin-country', otherStates: ['loading', 'error', 'guest'] },
    {
      ...adminCountry,
      name: 'admin-declaration-offline',
      state: 'offline',
      prepareScreen: openFormTab,
    },
    {
      ...adminCountry,
      name: 'admin-declaration-empty',
      link: '/admin/countries/KH',
      prepareScreen: openFormTab,
    },
    {
      ...adminItems,
      name: 'admin-visa-rules',
      otherStates: ['offline'],
      prepareScreen: openPart('visaRules'),
    },
    {
      ...adminItems,
      name: 'admin-questions',
      prepareScreen: runSteps(openFormTab, openPart('questions')),
    },
    {
      name: 'admin-app-links',
      route: 'AdminAppLinks',
      link: '/admin/app-links',
      user: 'admin',
      otherStates: ADMIN_STATES,
    },
    { ...adminForm, name: 'editor-power', prepareScreen: openPart('power') },
    { ...adminForm, name: 'editor-time', prepareScreen: openPart('time') },
    {
      ...adminForm,
      name: 'editor-attraction',
      prepareScreen: runSteps(
        openPart('attractions'),
        pressText(THAILAND.attractions[0].name),
        scrollToText('countryAdmin.fields.lat'),
      ),
    },
    { ...adminForm, name: 'editor-question', prepareScreen: openQuestion },
    {
      ...adminForm,
      name: 'editor-question-choices',
      prepareScreen: runSteps(openQuestion, scrollToText('countryAdmin.fields.inputType')),
    },
    {
      ...adminForm,
      name: 'editor-app-link-invalid',
      link: '/admin/app-links',
      prepareScreen: runSteps(pressText('countryAdmin.addLink'), pressText('common.save')),
    },
  ],
};
