import { Buffer } from 'node:buffer';
import { screen, waitFor } from '@testing-library/react-native';
import { setUpAppTestServer } from './support/appTestServer.js';
import {
  addConfirmationImage,
  addPassport,
  addTrip,
  autofillThailandForm,
  getClockConditions,
  launchEntryPrep,
  submitForm,
} from './support/entrySteps.js';
import { pickDateTime, pressControl } from './support/userActions.js';

const server = setUpAppTestServer();

const IMAGE_BYTES = Buffer.from('confirmation image');

const listReminderTimes = (app) =>
  app.simulator.getState().notifications.map(({ date }) => date.toISOString());

async function launchWithTrip({ trip, passport } = {}) {
  const app = await launchEntryPrep(server);
  await addPassport(passport);
  await addTrip(trip);
  return app;
}

test("Autofill fills the trip's fields", async () => {
  await launchWithTrip();
  await autofillThailandForm();
  for (const value of ['2027/03/01', 'OZ741', '9 Sathon Road']) {
    expect(screen.getByDisplayValue(value)).toBeVisible();
  }
});

test('Autofill takes nothing from a finished trip', async () => {
  await launchEntryPrep(server, { conditions: getClockConditions('2027-06-01T12:00:00+07:00') });
  await addPassport();
  await pressControl(/Add your trip/);
  await pressControl(/^Arrival date/);
  await pickDateTime('2027-03-01');
  await pressControl(/^Departure date/);
  await pickDateTime('2027-03-08');
  await submitForm('Save trip');
  await autofillThailandForm();

  expect(screen.getByDisplayValue('HONG')).toBeVisible();
  expect(screen.queryByDisplayValue('2027/03/01')).toBeNull();
});

test('an autofilled Hangul address is flagged', async () => {
  await launchWithTrip({ trip: { address: '방콕 사톤로 9' } });
  await autofillThailandForm();
  expect(screen.getByText(/takes English letters only/)).toBeVisible();
});

test('a passport with five months left on arrival is flagged, also on Home while locked', async () => {
  const app = await launchWithTrip({ passport: { expiryDate: '2027-08-01' } });
  expect(await screen.findByText(/Under 6 months left when you arrive/)).toBeVisible();
  await app.restart({ deviceLock: 'rejects' });
  expect(await screen.findByText('Passport has under 6 months')).toBeVisible();
});

test('Home drops its passport verdict when the arrival date changes while locked', async () => {
  await launchWithTrip();
  await pressControl('Lock');
  await pressControl(/Thailand trip/);
  await pressControl(/^Arrival date/);
  await pickDateTime('2033-05-01');
  await submitForm('Save trip');
  await pressControl('Back');
  await pressControl('Home', 'tab');
  expect(await screen.findByText('Unlock to check passports')).toBeVisible();
});

test('the reminder is set for the morning on which filing opens at the destination', async () => {
  const app = await launchEntryPrep(server);
  await addTrip();
  await waitFor(() => expect(listReminderTimes(app)).toEqual(['2027-02-27T02:00:00.000Z']));
});

test('a denied notification permission is explained, and the opening date still shows', async () => {
  await launchEntryPrep(server, { conditions: { notificationPermission: 'denied' } });
  await addTrip();
  expect(await screen.findByText(/Notifications are off/)).toBeVisible();
  expect(screen.getByText('Open Settings')).toBeVisible();
  expect(screen.getByText('Filing opens Feb 27')).toBeVisible();
});

test('the reminder is set on return from allowing notifications in Settings', async () => {
  const app = await launchEntryPrep(server, { conditions: { notificationPermission: 'denied' } });
  await addTrip();
  await app.setConditions({ isInForeground: false, notificationPermission: 'granted' });
  await app.setConditions({ isInForeground: true });
  await waitFor(() => expect(listReminderTimes(app)).toHaveLength(1));
});

test('filing cancels the reminder', async () => {
  const app = await launchWithTrip();
  await waitFor(() => expect(listReminderTimes(app)).toHaveLength(1));
  await pressControl('I have filed it');
  await waitFor(() => expect(listReminderTimes(app)).toEqual([]));
});

test('the confirmation image opens from Home, offline after a cold start', async () => {
  const app = await launchWithTrip();
  await addConfirmationImage(app, IMAGE_BYTES);
  await app.restart({ connectionType: 'none' });
  await pressControl('QR code');
  const image = await screen.findByLabelText('Confirmation QR code');
  expect(image.props.source[0].uri).toBe(
    `data:image/jpeg;base64,${IMAGE_BYTES.toString('base64')}`,
  );
});

test("the picker's unencrypted copy of the confirmation image is deleted", async () => {
  const app = await launchWithTrip();
  const deleteUri = jest.spyOn(app.adapters.fileSystem, 'deleteUri');
  await addConfirmationImage(app, IMAGE_BYTES);
  expect(deleteUri).toHaveBeenCalledWith(app.pickedAssets[0].uri);
});

test('Home counts 45 days from 1 March to 14 April', async () => {
  const app = await launchWithTrip({ trip: { countryName: 'Vietnam' } });
  await app.restart(getClockConditions('2027-03-01T12:00:00+07:00'));
  expect(await screen.findByText('Until Apr 14, 2027')).toBeVisible();
  expect(screen.getByText('Day 1')).toBeVisible();
  expect(screen.getByText('44 days left')).toBeVisible();
});

test("the stamp's date corrects the days left", async () => {
  await launchEntryPrep(server, { conditions: getClockConditions('2027-03-10T12:00:00+07:00') });
  await addTrip();
  await pressControl('Enter the stamp’s date');
  await pickDateTime('2027-03-30');
  expect(await screen.findByText('20 days left')).toBeVisible();
});
