import { DESTINATION_CITIES } from '../content/cities.js';
import { MAIN_CITIES } from '../content/countries/mainCities.js';
import { LISTING_SECTIONS } from '../content/listingSections.js';
import { countDaysBetween } from './dates.js';
import { getZonedDate, getZonedInstant } from './timeZones.js';

/** Returns the fields of the listing's section that its other values do not exclude. */
export function listApplicableFields(listing) {
  return LISTING_SECTIONS[listing.type].fields.filter(
    ({ excludedBy }) => !excludedBy || listing[excludedBy[0]] !== excludedBy[1],
  );
}

export function listFilterFields(type) {
  return LISTING_SECTIONS[type].fields.filter(({ isFilter }) => isFilter);
}

/** A range filter has the query parameters `<name>Min` and `<name>Max`. */
export function isRangeField({ kind }) {
  return kind === 'number' || kind === 'amount';
}

/** Returns every free text that the author wrote. */
export function listListingTexts(listing) {
  const textFields = listApplicableFields(listing).filter(({ kind }) => kind === 'text');
  const names = ['title', 'body', 'neighborhood', ...textFields.map(({ name }) => name)];
  return names.map((name) => listing[name]).filter(Boolean);
}

export function findListingCity({ countryCode, cityId }) {
  return DESTINATION_CITIES[countryCode]?.find(({ id }) => id === cityId);
}

export function getListingTimeZone({ countryCode }) {
  const [timeZone] = MAIN_CITIES[countryCode];
  return timeZone;
}

/** `date` and `time` are local to the meetup. Without a time, it stays open until its day ends. */
export function getMeetupStart(meetup) {
  if (!meetup.date) return null;
  return getZonedInstant(meetup.date, meetup.time ?? '23:59', getListingTimeZone(meetup));
}

/** Counts calendar days in the meetup's time zone. */
export function countDaysUntilMeetup(meetup, now) {
  return countDaysBetween(getZonedDate(now, getListingTimeZone(meetup)), meetup.date);
}

/** Returns the listing's status, or `started` or `full` for an active meetup that takes nobody. */
export function getAvailability({ status, startsAt, capacity, attendeeCount }, now) {
  if (status !== 'active') return status;
  if (startsAt && new Date(startsAt) <= now) return 'started';
  return capacity && attendeeCount >= capacity ? 'full' : 'active';
}
