import { findRateQuotes } from '../services/rateQuoteService.js';

export function listRateQuotes({ query }, { database }) {
  return findRateQuotes(database, query);
}
