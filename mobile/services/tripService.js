import { toAlpha2Code } from '@majung/common/rules/countryNames.js';
import { countDaysBetween } from '@majung/common/rules/dates.js';
import { getZonedDate } from '@majung/common/rules/timeZones.js';
import { getFilingWindow, getStayProgress, getTripPhase } from '@majung/common/rules/trip.js';
import {
  checkTraveler,
  getMinimumValidityMonthCount,
  summarizeChecks,
} from '@majung/common/rules/tripChecklist.js';
import { useEffect } from 'react';
import { useNow } from '../hooks/useNow.js';
import { useSettings } from '../state/settingsStore.js';
import { useStoreApi, useStoreState } from '../state/storeHooks.js';
import { tripStore } from '../state/tripStore.js';
import { getDeclaration, useVault } from '../state/vaultStore.js';
import { useCountry, useDeclarationTemplate } from './countryService.js';

/** Returns null while the travelers are locked. A trip without passports uses `homeCountry`. */
function listTravelers(trip, { isUnlocked, passports, declarations }, homeCountry) {
  if (trip.travelerIds.length > 0 && !isUnlocked) return null;
  const travelers = passports
    .filter(({ id }) => trip.travelerIds.includes(id))
    .map((passport) => {
      const declarationKey = { passportId: passport.id, countryCode: trip.destination };
      const { filedArrivalDate, imagePath } = getDeclaration(declarations, declarationKey);
      return {
        passport,
        nationality: toAlpha2Code(passport.nationality),
        expiryDate: passport.expiryDate,
        declarationKey,
        filedArrivalDate,
        imagePath,
      };
    });
  return travelers.length > 0 ? travelers : [{ nationality: homeCountry }];
}

/**
 * Returns the trip with everything that derives from it, or null. `checks` has one entry for each
 * traveler, and is null while the vault is locked. `travelers` are the checks that have a passport.
 * `summary` is null if the trip has changed since the vault was last unlocked, and `template` for a
 * country without an arrival form.
 */
export function useTripStatus() {
  const { trip, summary: storedSummary } = useStoreState(tripStore);
  const { homeCountry } = useSettings();
  const country = useCountry(trip?.destination);
  const template = useDeclarationTemplate(trip?.destination);
  const vault = useVault();
  const now = useNow();
  if (!trip) return null;

  const checks =
    listTravelers(trip, vault, homeCountry)?.map((traveler) => ({
      ...traveler,
      ...checkTraveler({ trip, country, template }, traveler),
    })) ?? null;
  const summary = checks ? summarizeChecks(checks) : storedSummary;
  const [timeZone] = country.timeZones;
  return {
    trip,
    country,
    template,
    checks,
    travelers: checks?.filter(({ passport }) => passport) ?? [],
    summary,
    minimumMonthCount: getMinimumValidityMonthCount(country),
    phase: getTripPhase(trip, now, timeZone),
    daysUntilArrival: countDaysBetween(getZonedDate(now, timeZone), trip.arrivalDate),
    filingWindow: getFilingWindow(trip, template, now, timeZone),
    stayProgress: getStayProgress(trip, summary?.stayRule ?? {}, now, timeZone),
  };
}

/** Returns the result of `useTripStatus` for an upcoming or ongoing trip, and otherwise null. */
export function useActiveTripStatus() {
  const status = useTripStatus();
  return status?.phase === 'finished' ? null : status;
}

export function useTripActions() {
  const store = useStoreApi(tripStore);
  return {
    /** Drops the corrected last day and the summary when what they were based on changes. */
    saveTrip(values) {
      const { trip, summary } = store.getState();
      const isSameArrival =
        trip?.destination === values.destination && trip.arrivalDate === values.arrivalDate;
      const isSameGroup = trip?.travelerIds.join() === values.travelerIds.join();
      store.setState({
        trip: { ...values, correctedLastDate: isSameArrival ? trip.correctedLastDate : null },
        summary: isSameArrival && isSameGroup ? summary : null,
      });
    },

    /** A null `correctedLastDate` restores the date that the visa rule gives. */
    correctLastDate(correctedLastDate) {
      store.setState(({ trip }) => ({ trip: { ...trip, correctedLastDate } }));
    },

    clearTrip: () => store.setState({ trip: null, summary: null }),
    setReminderEnabled: (isReminderEnabled) => store.setState({ isReminderEnabled }),
  };
}

/** Stores the summary of a result of `useTripStatus`, for Home to show while the vault is locked. */
export function useTripSummarySync({ summary }) {
  const store = useStoreApi(tripStore);
  useEffect(() => {
    const isChanged = JSON.stringify(summary) !== JSON.stringify(store.getState().summary);
    if (isChanged) store.setState({ summary });
  }, [store, summary]);
}
