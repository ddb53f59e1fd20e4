import { requireRecord } from '@majung/common/ApiError.js';
import { getCountryCurrency } from '@majung/common/content/currencies.js';
import { LISTING_SECTIONS } from '@majung/common/content/listingSections.js';
import { getMeetupStart } from '@majung/common/rules/listings.js';
import pick from 'lodash-es/pick.js';
import { buildListingSearchColumns } from '../models/fragments/listingGrams.js';
import * as listingModel from '../models/listingModel.js';
import { findRateQuotes } from './rateQuoteService.js';
import { sendSocketEvent } from './socketEventService.js';

const COLUMN_NAMES = [
  'type',
  'status',
  'title',
  'body',
  'countryCode',
  'cityId',
  'neighborhood',
  'price',
  'currency',
];

export async function loadListing(database, { id, viewerId }) {
  const listing = await listingModel.findVisibleListing(database, { id, viewerId });
  return requireRecord(listing, `Listing ${id}`);
}

/** Reads the listing after taking its lock, so that the result includes every earlier write. */
export async function loadLockedListing(transaction, { id, viewerId }) {
  await listingModel.lockListing(transaction, id);
  return loadListing(transaction, { id, viewerId });
}

/** Returns the rate from `currency` to the country's currency, or nothing while it is unknown. */
async function findLocalRate(database, { countryCode, currency }) {
  const pair = { base: currency, quote: getCountryCurrency(countryCode) };
  if (pair.base === pair.quote) return 1;
  const [rateQuote] = await findRateQuotes(database, { pairs: [pair] });
  return rateQuote?.rate;
}

async function findLocalPrice(database, listing) {
  if (listing.price === null) return null;
  if (listing.price === '0') return 0;
  const rate = await findLocalRate(database, listing);
  return rate ? Number(listing.price) * rate : null;
}

/** Returns the column values for a validated `listing`. */
export async function buildListingColumns(database, listing) {
  const detailNames = LISTING_SECTIONS[listing.type].fields
    .map(({ name }) => name)
    .filter((name) => !COLUMN_NAMES.includes(name));
  return {
    ...pick(listing, COLUMN_NAMES),
    ...buildListingSearchColumns(listing),
    details: pick(listing, detailNames),
    startsAt: getMeetupStart(listing),
    localPrice: await findLocalPrice(database, listing),
  };
}

export async function refreshLocalPrices({ database }) {
  for (const priceCurrency of await listingModel.listPriceCurrencies(database)) {
    const rate = await findLocalRate(database, priceCurrency);
    if (rate) await listingModel.updateLocalPrices(database, { ...priceCurrency, rate });
  }
}

/** Tells everybody who has a thread about the listing to reload it. */
export async function announceListingChange(transaction, listingId) {
  const userIds = await listingModel.listThreadMemberIds(transaction, listingId);
  await sendSocketEvent(transaction, { userIds, type: 'listing.changed', data: { listingId } });
}
