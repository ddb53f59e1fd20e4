// Passports and the trip exist only on the phone, so no server seed can provide them.
import { addDays } from '@majung/common/rules/dates.js';
import { getZonedDate } from '@majung/common/rules/timeZones.js';
import { settingsStore } from '@majung/mobile/state/settingsStore.js';
import { loadStoreScope } from '@majung/mobile/state/storeScope.js';
import { EMPTY_TRIP_STATE, tripStore } from '@majung/mobile/state/tripStore.js';
import { createVaultStorage } from '@majung/mobile/state/vaultStorage.js';

// Both people are fictional.
const SAMPLE_PASSPORTS = [
  {
    id: '5a1f0c1e-0000-4000-8000-000000000001',
    surname: 'KIM',
    givenNames: 'MINJI',
    number: 'M482K9075',
    nationality: 'KOR',
    birthDate: '1994-07-19',
    sex: 'F',
    issueDate: '2024-02-06',
    expiryDate: '2034-02-06',
  },
  {
    id: '5a1f0c1e-0000-4000-8000-000000000002',
    surname: 'LEE',
    givenNames: 'DOHYUN',
    number: 'M731C2608',
    nationality: 'KOR',
    birthDate: '1992-11-03',
    sex: 'M',
    issueDate: '2025-09-15',
    expiryDate: '2035-09-15',
  },
];

/**
 * Replaces the vault and the trip with a couple's trip to Bangkok. It takes effect at the next start
 * of the app. `passportChanges` applies to the first passport.
 */
export async function storeSampleTrip(
  adapters,
  { daysUntilArrival = 5, tripChanges, passportChanges } = {},
) {
  const storage = createVaultStorage(adapters);
  const [firstPassport, secondPassport] = SAMPLE_PASSPORTS;
  await storage.eraseStorage();
  await storage.writePassport({ ...firstPassport, ...passportChanges });
  await storage.writePassport(secondPassport);

  const passportIds = SAMPLE_PASSPORTS.map(({ id }) => id);
  const arrivalDate = addDays(getZonedDate(adapters.clock.now(), 'Asia/Bangkok'), daysUntilArrival);
  const trip = {
    destination: 'TH',
    arrivalDate,
    departureDate: addDays(arrivalDate, 20),
    arrivalFlight: 'KE657',
    departureFlight: 'KE658',
    accommodationName: 'Baan Mali Riverside',
    accommodationAddress: '48 Charoen Krung Road, Bangkok',
    travelerIds: passportIds,
    ...tripChanges,
  };
  const deviceScope = await loadStoreScope('device');
  await deviceScope.getStore(tripStore).setState({ ...EMPTY_TRIP_STATE, trip, passportIds });
  await deviceScope.getStore(settingsStore).setState({ hasOnboarded: true });
}
