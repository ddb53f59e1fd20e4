import { findRateQuotes } from '../services/rateQuoteService.js';
import { memoizeByIdentity } from '../utils/memoizeByIdentity.js';

// A quote stays the same object until the rates change, and its history is long.
const getQuoteJson = memoizeByIdentity(JSON.stringify);

export async function getRateQuotesJson({ query }, { database }) {
  const rateQuotes = await findRateQuotes(database, query);
  return `[${rateQuotes.map(getQuoteJson).join()}]`;
}
