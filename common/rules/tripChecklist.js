import { isFilingRequired } from './declaration.js';
import { getPassportValidity, RECOMMENDED_VALIDITY_MONTH_COUNT } from './passport.js';
import { getVisaRule } from './visa.js';

const VALIDITIES_BY_SEVERITY = ['expired', 'expiringSoon', 'valid'];

/** Returns the months of validity that `country` requires, or the recommendation without a rule. */
export function getMinimumValidityMonthCount(country) {
  return country.passportRule?.minimumMonthCount ?? RECOMMENDED_VALIDITY_MONTH_COUNT;
}

function getValidityOnArrival({ trip, country }, { nationality, expiryDate }) {
  const isCitizen = nationality === country.code;
  const minimumMonthCount = isCitizen ? 0 : getMinimumValidityMonthCount(country);
  return getPassportValidity(expiryDate, trip.arrivalDate, minimumMonthCount);
}

function getFilingState({ trip, template }, { nationality, filedArrivalDate }) {
  if (!template || !isFilingRequired(template, nationality)) return 'exempt';
  if (!filedArrivalDate) return 'pending';
  return filedArrivalDate === trip.arrivalDate ? 'filed' : 'outdated';
}

/**
 * Checks one `traveler`, `{ nationality, expiryDate?, filedArrivalDate? }` with an alpha-2
 * nationality. `filingState` is `exempt`, `pending`, `filed`, or `outdated` for a form that was
 * filed for another arrival date. `passportValidity` is null without an `expiryDate`.
 */
export function checkTraveler({ trip, country, template }, traveler) {
  const { nationality, expiryDate } = traveler;
  return {
    nationality,
    visaRule: getVisaRule(country, nationality, trip.arrivalDate),
    passportValidity: expiryDate ? getValidityOnArrival({ trip, country }, traveler) : null,
    filingState: getFilingState({ trip, template }, traveler),
  };
}

/** The shortest stay of the foreign travelers. One unknown stay makes the result unknown. */
function getShortestStayRule(visaRules) {
  const dayCounts = visaRules
    .filter(({ requirement }) => requirement !== 'citizen')
    .map((rule) => (rule.isCountedFromEntry ? rule.permittedDayCount : null));
  const isKnown = dayCounts.length > 0 && dayCounts.every(Boolean);
  return {
    permittedDayCount: isKnown ? Math.min(...dayCounts) : null,
    isCountedFromEntry: isKnown,
  };
}

/** Reduces results of `checkTraveler` to the group's worst case, which holds no passport value. */
export function summarizeChecks(checks) {
  const validities = checks.map(({ passportValidity }) => passportValidity);
  return {
    passportValidity: VALIDITIES_BY_SEVERITY.find((value) => validities.includes(value)) ?? null,
    isFilingComplete: checks.every(({ filingState }) => ['filed', 'exempt'].includes(filingState)),
    hasFiledForm: checks.some(({ filingState }) => filingState === 'filed'),
    stayRule: getShortestStayRule(checks.map(({ visaRule }) => visaRule)),
  };
}
