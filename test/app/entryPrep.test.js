import { Buffer } from 'node:buffer';
import { inspect } from 'node:util';
import { MINUTE_MS } from '@majung/common/rules/dates.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { setUpAppTestServer } from './support/appTestServer.js';
import {
  addConfirmationImage,
  addPassport,
  addTrip,
  autofillThailandForm,
  fillPassportForm,
  getAnswer,
  launchEntryPrep,
} from './support/entrySteps.js';
import { launchApp, waitForPersistedCache } from './support/launchApp.js';
import { enterText, pressControl } from './support/userActions.js';

const server = setUpAppTestServer();

async function spendTimeInBackground(app, durationMs) {
  await app.setConditions({ isInForeground: false });
  await app.setConditions({ clockOffsetMs: app.simulator.getState().clockOffsetMs + durationMs });
  await app.setConditions({ isInForeground: true });
}

test('acceptance check 1: Autofill fills the Thailand form, and a field has a help sheet', async () => {
  await launchEntryPrep(server, { user: await server.createUser() });
  await addPassport();
  await autofillThailandForm();

  const expected = {
    'Family name': 'HONG',
    'First name': 'GIL SOON',
    'Passport number': 'M123A4567',
    'Date of birth': '1991/03/14',
    'Passport issue date': '2023/05/22',
    'Passport expiry date': '2033/05/22',
  };
  expect(Object.keys(expected).map(getAnswer)).toEqual(Object.values(expected));
  expect(screen.getByLabelText('Nationality, KOR')).toBeVisible();
  await pressControl('Help: Passport number');
  expect(await screen.findByText(/top right corner of the photo page/)).toBeVisible();
});

test('an expired passport shows a warning and can still be copied from the form', async () => {
  await launchEntryPrep(server);
  await addPassport({ expiryDate: '2026-05-22' });
  await autofillThailandForm();
  await pressControl('Copy Passport expiry date');
  expect(screen.getByText(/Expired on May 22, 2026/)).toBeVisible();
  expect(await getStringAsync()).toBe('2026/05/22');
});

test('no passport value reaches a request, a log, AsyncStorage, a notification or a file', async () => {
  const logSpies = ['debug', 'log', 'info', 'warn', 'error'].map((level) =>
    jest.spyOn(console, level),
  );
  AsyncStorage.multiSet.mockClear();
  const app = await launchEntryPrep(server, { user: await server.createUser() });
  await addTrip();
  await addPassport({
    surname: 'NAMGUNG',
    givenNames: 'BORAMI',
    number: 'M907Z3318',
    birthDate: '1984-10-27',
    issueDate: '2021-08-13',
    expiryDate: '2031-08-13',
  });
  await autofillThailandForm();
  await enterText('Occupation', 'BEEKEEPER');
  await addConfirmationImage(app, Buffer.from('QR of M907Z3318'));
  await waitForPersistedCache('clientState');

  const outputs = [
    app.fetch.mock.calls,
    logSpies.map((spy) => spy.mock.calls),
    AsyncStorage.multiSet.mock.calls,
    app.simulator.getState().notifications,
    [...app.files].map(([path, bytes]) => [path, Buffer.from(bytes).toString()]),
  ];
  const outputText = inspect(outputs, { depth: 6, maxArrayLength: null, maxStringLength: null });
  logSpies.forEach((spy) => spy.mockRestore());
  expect(outputText).toContain('9 Sathon Road');
  const secretPattern = /NAMGUNG|BORAMI|M907Z3318|1984.10.27|20[23]1.08.13|BEEKEEPER|UVIgb2YgTTkw/;
  expect(outputText.match(secretPattern)?.[0]).toBeUndefined();
});

test("a fresh install with no connection prepares two travelers' forms", async () => {
  const app = await launchApp(server, {
    isFreshInstall: true,
    conditions: { connectionType: 'none' },
  });
  await pressControl('Look around first');
  await pressControl('Continue');
  await app.openLink('/entry');
  await addPassport();
  await addPassport({ givenNames: 'MINA', number: 'M765B4321' });
  await autofillThailandForm();
  await enterText('Occupation', 'NURSE');
  await pressControl('HONG MINA');
  await pressControl('Autofill');
  await enterText('Occupation', 'STUDENT');

  await app.restart();
  await app.openLink('/entry/forms/TH');
  await screen.findByText('Autofill');
  expect(['Passport number', 'Occupation'].map(getAnswer)).toEqual(['M123A4567', 'NURSE']);
  await pressControl('HONG MINA');
  expect(['Passport number', 'Occupation'].map(getAnswer)).toEqual(['M765B4321', 'STUDENT']);
});

test('the vault stays unlocked through a short visit to the browser', async () => {
  const app = await launchEntryPrep(server);
  await addPassport();
  await spendTimeInBackground(app, 1.5 * MINUTE_MS);
  expect(screen.getByText('HONG GIL-SOON')).toBeVisible();
});

test('the vault relocks after two minutes in the background', async () => {
  const app = await launchEntryPrep(server);
  await addPassport();
  await spendTimeInBackground(app, 2 * MINUTE_MS);
  expect(await screen.findByText('Your passports are locked')).toBeVisible();
  expect(screen.queryByText('HONG GIL-SOON')).not.toBeOnTheScreen();
});

test('a passport draft survives a relock', async () => {
  const app = await launchEntryPrep(server);
  await pressControl('Add a passport');
  await enterText('Surname', 'HONG');
  await spendTimeInBackground(app, 2 * MINUTE_MS);
  await pressControl('Unlock');
  expect(await screen.findByLabelText('Surname')).toHaveDisplayValue('HONG');
});

test('a failed authentication keeps the vault locked', async () => {
  const app = await launchEntryPrep(server);
  await addPassport();
  await app.restart({ deviceLock: 'rejects' });
  await app.openLink('/entry');
  expect(await screen.findByText('Still locked')).toBeVisible();
  expect(screen.queryByText('HONG GIL-SOON')).not.toBeOnTheScreen();
});

test('a phone with no lock gets an explanation instead of the passport form', async () => {
  await launchEntryPrep(server, { conditions: { deviceLock: 'none' } });
  expect(await screen.findByText('Set up a screen lock first')).toBeVisible();
  expect(screen.queryByText('Add a passport')).not.toBeOnTheScreen();
});

test('the app is hidden from the app switcher until the last vault screen closes', async () => {
  const app = await launchEntryPrep(server);
  await pressControl('Add a passport');
  await pressControl('Back');
  expect(app.simulator.getState().isHiddenInAppSwitcher).toBe(true);
  await pressControl('Back');
  await waitFor(() => expect(app.simulator.getState().isHiddenInAppSwitcher).toBe(false));
});

test('a name in Hangul is refused beside its field', async () => {
  await launchEntryPrep(server);
  await pressControl('Add a passport');
  await fillPassportForm({ surname: '홍' });
  await pressControl('Save passport');
  expect(await screen.findByText(/Use the Latin spelling/)).toBeVisible();
});

test('an edited passport can be deleted without a question about its draft', async () => {
  await launchEntryPrep(server);
  await addPassport();
  await pressControl(/HONG GIL-SOON/);
  await enterText('Surname', 'KIM');
  await pressControl('Delete passport');
  await pressControl('Delete');
  expect(await screen.findByText('Type it once, fill every form')).toBeVisible();
});

test("Laos's field order is shown as unconfirmed", async () => {
  await launchEntryPrep(server, { link: '/entry/forms/LA' });
  expect(await screen.findByText(/^Unconfirmed: the site’s field order/)).toBeVisible();
});

test("a field's English label is shown as unconfirmed", async () => {
  await launchEntryPrep(server, { link: '/entry/forms/TH' });
  await pressControl('Help: Passport number');
  expect(await screen.findByText(/^Unconfirmed: the site’s wording/)).toBeVisible();
});

test('erasure leaves no secure value, file, trip or reminder', async () => {
  const app = await launchEntryPrep(server);
  await addTrip();
  await addPassport();
  await autofillThailandForm();
  await pressControl('Back');
  await pressControl('Erase passports and trip');
  await pressControl('Erase');
  await screen.findByText('Add your trip');
  expect([...app.secureValues.keys(), ...app.files.keys()]).toEqual([]);
  expect(app.simulator.getState().notifications).toEqual([]);
});
