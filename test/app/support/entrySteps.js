import { screen, waitFor } from '@testing-library/react-native';
import { PASSPORT } from '../../support/entryPrepFixtures.js';
import { launchApp } from './launchApp.js';
import { enterText, pickDateTime, pressControl } from './userActions.js';

export const getClockConditions = (instant) => ({
  clockOffsetMs: Date.parse(instant) - Date.now(),
});

/** Opens Entry Prep on 20 February 2027, by the phone's clock. */
export function launchEntryPrep(server, { conditions, ...options } = {}) {
  return launchApp(server, {
    link: '/entry',
    conditions: { ...getClockConditions('2027-02-20T12:00:00+07:00'), ...conditions },
    ...options,
  });
}

export async function fillPassportForm(changes) {
  const passport = { ...PASSPORT, ...changes };
  await enterText('Surname', passport.surname);
  await enterText('Given names', passport.givenNames);
  await enterText('Date of birth', passport.birthDate);
  await pressControl('Female');
  await enterText('Passport number', passport.number);
  await enterText('Date of issue', passport.issueDate);
  await enterText('Date of expiry', passport.expiryDate);
}

export async function submitForm(buttonLabel) {
  await pressControl(buttonLabel);
  await waitFor(() => expect(screen.queryByText(buttonLabel)).not.toBeOnTheScreen());
}

export async function addPassport(changes) {
  await pressControl('Add a passport');
  await fillPassportForm(changes);
  await submitForm('Save passport');
}

/** Adds a trip that arrives on 1 March 2027. */
export async function addTrip({ countryName = 'Thailand', address = '9 Sathon Road' } = {}) {
  await pressControl(/Add your trip/);
  await pressControl(countryName);
  await pressControl(/^Arrival date/);
  await pickDateTime('2027-03-01');
  await enterText('Arrival flight (optional)', 'oz 741');
  await enterText('Address', address);
  await submitForm('Save trip');
}

export async function autofillThailandForm() {
  await pressControl(/Thailand arrival card/);
  await pressControl('Autofill');
}

export const getAnswer = (label) => screen.getByLabelText(label).props.value;

/** Marks the form as filed, and picks an image with the content `bytes` as its confirmation. */
export async function addConfirmationImage(app, bytes) {
  app.pickedAssets.push({
    uri: 'file:///cache/qr.png',
    kind: 'photo',
    width: 900,
    height: 900,
    bytes,
  });
  await pressControl('I have filed it');
  await pressControl('Choose the screenshot');
  await screen.findByLabelText('Confirmation QR code');
}
