// A listing's n-grams start with a prefix for its section and country. A search there then reads
// only their index entries, instead of intersecting those of the whole table.
import { LISTING_TYPES } from '@majung/common/content/listingSections.js';
import { DESTINATION_COUNTRY_CODES } from '@majung/common/rules/countryNames.js';
import { listListingTexts } from '@majung/common/rules/listings.js';
import { computeSearchSignature } from './searchSignature.js';
import { buildSearchColumns } from './textSearch.js';

const OTHER_COUNTRY_CODE = 'ZZ';

function getGramPrefix(type, countryCode) {
  const isDestination = DESTINATION_COUNTRY_CODES.includes(countryCode);
  return type[0] + (isDestination ? countryCode : OTHER_COUNTRY_CODE);
}

export function buildListingSearchColumns(listing) {
  const { searchText, searchGrams } = buildSearchColumns(listListingTexts(listing));
  const prefix = getGramPrefix(listing.type, listing.countryCode);
  return {
    searchText,
    searchGrams: searchGrams.map((gram) => prefix + gram),
    searchSignature: computeSearchSignature(searchGrams),
  };
}

/** Returns the prefixes that a search has to read. `type` and `countryCode` are optional. */
export function listGramPrefixes({ type, countryCode }) {
  const types = type ? [type] : LISTING_TYPES;
  const countryCodes = countryCode
    ? [countryCode]
    : [...DESTINATION_COUNTRY_CODES, OTHER_COUNTRY_CODE];
  const prefixes = types.flatMap((listingType) =>
    countryCodes.map((code) => getGramPrefix(listingType, code)),
  );
  return [...new Set(prefixes)];
}
