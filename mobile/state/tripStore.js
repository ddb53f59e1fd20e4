import { useStoreState } from './storeHooks.js';

export const EMPTY_TRIP_STATE = {
  /** A result of `tripFormSchema`. */
  trip: null,
  /** The last result of `summarizeChecks`, for use while the vault is locked. */
  summary: null,
  /** The random ids of the vault's passports. */
  passportIds: [],
  isReminderEnabled: true,
};

/** This store is not encrypted, so it must never hold a passport value or a form answer. */
export const tripStore = {
  name: 'trip',
  scope: 'device',
  version: 1,
  createState: () => EMPTY_TRIP_STATE,
};

/** Returns the trip, or null. It needs no unlocked vault. */
export function useTrip() {
  return useStoreState(tripStore, (state) => state.trip);
}

export function usePassportIds() {
  return useStoreState(tripStore, (state) => state.passportIds);
}
