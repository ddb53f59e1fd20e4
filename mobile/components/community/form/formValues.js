import { DESTINATION_CITIES } from '@majung/common/content/cities.js';
import { getCountryCurrency } from '@majung/common/content/currencies.js';
import { LISTING_SECTIONS } from '@majung/common/content/listingSections.js';

const SHARED_FIELD_NAMES = [
  'type',
  'title',
  'body',
  'countryCode',
  'cityId',
  'neighborhood',
  'price',
];

export function getCountryDefaults(countryCode) {
  return {
    cityId: DESTINATION_CITIES[countryCode]?.[0].id,
    currency: getCountryCurrency(countryCode),
  };
}

/** Returns the form's values for a stored or a partial listing. An unset field is an empty string. */
export function buildFormValues(listing) {
  const names = [
    ...SHARED_FIELD_NAMES,
    ...LISTING_SECTIONS[listing.type].fields.map(({ name }) => name),
  ];
  return {
    ...Object.fromEntries(names.map((name) => [name, listing[name] ?? ''])),
    currency: listing.currency ?? getCountryCurrency(listing.countryCode),
    photos: listing.photos ?? [],
  };
}
