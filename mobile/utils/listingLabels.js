// `locale` is the result of `useLocale`.
import {
  countDaysUntilMeetup,
  findListingCity,
  listApplicableFields,
} from '@majung/common/rules/listings.js';
import { formatPrice } from '@majung/common/rules/money.js';
import { joinLabels } from './joinLabels.js';

export const hasValue = (value) => value !== null && value !== undefined;

/** Returns the section's own wording for `key`, or else the wording that sections share. */
export function getSectionText(t, type, key) {
  return t([`listingSections.${type}.${key}`, `listingSections.default.${key}`]);
}

export function getFieldLabel(t, { name }, { type, dealType }) {
  if (name !== 'price') return t(`listingFields.${name}.label`);
  return dealType === 'rent'
    ? t('listingFields.monthlyRent.label')
    : getSectionText(t, type, 'price');
}

export function listFieldOptions(t, { name, options }) {
  return options.map((value) => ({ value, label: t(`listingFields.${name}.values.${value}`) }));
}

export function formatFieldValue(locale, { name, kind }, value, currency) {
  switch (kind) {
    case 'choice':
    case 'boolean':
      return locale.t(`listingFields.${name}.values.${value}`);
    case 'number':
      return locale.t(`listingFields.${name}.value`, { count: value });
    case 'amount':
      return formatPrice(value, currency);
    case 'date':
      return locale.formatDate(value, 'weekdayMonthDay');
    case 'time':
      return locale.formatTimeOfDay(value);
    default:
      return value;
  }
}

/** Returns the section's fields that the listing has a value for, each with its `valueText`. */
export function listFilledFields(locale, listing) {
  return listApplicableFields(listing)
    .filter(({ name }) => hasValue(listing[name]))
    .map((field) => ({
      ...field,
      valueText: formatFieldValue(locale, field, listing[field.name], listing.currency),
    }));
}

/** Returns a row's line of facts: `2019 · 62,000 km · Gasoline`. */
export function formatListingSummary(locale, listing) {
  const fields = listFilledFields(locale, listing).filter(({ isInSummary }) => isInSummary);
  return joinLabels(fields.map(({ valueText }) => valueText));
}

function getPriceUnit({ type, dealType, payPeriod }) {
  if (type === 'meetup') return 'person';
  return dealType === 'rent' ? 'month' : payPeriod;
}

export function formatListingPrice(t, listing) {
  const { type, price, currency } = listing;
  if (price === null) return getSectionText(t, type, 'noPrice');
  if (Number(price) === 0) return getSectionText(t, type, 'zeroPrice');
  const unit = getPriceUnit(listing);
  const priceText = formatPrice(price, currency);
  return unit ? t(`listings.pricePerUnit.${unit}`, { price: priceText }) : priceText;
}

export function getCityName({ language }, listing) {
  return findListingCity(listing)?.name[language];
}

/** Returns nothing for a meetup without a date, or one whose day has passed. */
export function formatMeetupCountdown(t, meetup, now) {
  if (!meetup.date) return undefined;
  const dayCount = countDaysUntilMeetup(meetup, now);
  if (dayCount < 0) return undefined;
  return dayCount === 1 ? t('meetup.tomorrow') : t('meetup.countdown', { count: dayCount });
}

export function formatAttendance(t, { attendeeCount, capacity }) {
  return t(capacity ? 'meetup.attendanceOfCapacity' : 'meetup.attendance', {
    attendeeCount,
    capacity,
  });
}
