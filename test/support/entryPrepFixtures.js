import { addDays } from '@majung/common/rules/dates.js';
import fc from 'fast-check';

export const PASSPORT = {
  surname: 'HONG',
  givenNames: 'GIL-SOON',
  number: 'M123A4567',
  nationality: 'KOR',
  birthDate: '1991-03-14',
  sex: 'F',
  issueDate: '2023-05-22',
  expiryDate: '2033-05-22',
};

export const TRIP = {
  destination: 'TH',
  arrivalDate: '2027-03-01',
  departureDate: '2027-03-08',
  arrivalFlight: 'KE651',
  accommodationAddress: '123 Silom Road',
  travelerIds: [],
};

export const dateArbitrary = fc.nat(20_000).map((dayCount) => addDays('2000-01-01', dayCount));
