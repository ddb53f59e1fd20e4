import { formatPairCode } from '@majung/common/rules/currencyPairs.js';
import {
  deriveRateHistory,
  deriveRateQuote,
  QUOTED_CURRENCIES,
} from '@majung/common/rules/rates.js';
import memoize from 'lodash-es/memoize.js';
import { findObservationsByCurrency, findRateRevision } from '../models/rateModel.js';

// Every phone asks for the same quotes, so they are derived once for each revision of the table.
let cachedSnapshot = null;

async function loadSnapshot(database, revision) {
  const observationsByCurrency = await findObservationsByCurrency(database, QUOTED_CURRENCIES);

  function buildQuote(pair, historyDays) {
    const rateQuote = deriveRateQuote(observationsByCurrency, pair);
    if (!rateQuote || !historyDays) return rateQuote;
    return {
      ...rateQuote,
      history: deriveRateHistory(observationsByCurrency, rateQuote, historyDays),
    };
  }

  const getCacheKey = (pair, historyDays) => `${formatPairCode(pair)}/${historyDays}`;
  return { revision, getQuote: memoize(buildQuote, getCacheKey) };
}

/** A pair without data is left out. */
export async function findRateQuotes(database, { pairs, historyDays }) {
  const revision = await findRateRevision(database);
  if (cachedSnapshot?.revision !== revision) {
    cachedSnapshot = await loadSnapshot(database, revision);
  }
  return pairs.map((pair) => cachedSnapshot.getQuote(pair, historyDays)).filter(Boolean);
}
