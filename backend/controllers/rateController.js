import { findRateQuotes } from '../services/rateQuoteService.js';

// A quote stays the same object until the rates change, and its history is long.
const jsonByQuote = new WeakMap();

function getQuoteJson(rateQuote) {
  if (!jsonByQuote.has(rateQuote)) jsonByQuote.set(rateQuote, JSON.stringify(rateQuote));
  return jsonByQuote.get(rateQuote);
}

export async function getRateQuotesJson({ query }, { database }) {
  const rateQuotes = await findRateQuotes(database, query);
  return `[${rateQuotes.map(getQuoteJson).join()}]`;
}
