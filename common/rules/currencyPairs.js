import { CURRENCY_CODES, getCountryCurrency } from '../content/currencies.js';
import { REFERENCE_CURRENCY } from './rates.js';

const REGIONAL_CURRENCIES = ['THB', 'VND', 'LAK', 'KRW'];
const DEFAULT_PINNED_COUNT = 3;

export function formatPairCode({ base, quote }) {
  return `${base}-${quote}`;
}

/** Splits `USD-THB`, `USD/THB` or `USDTHB`, without checking the currency codes. */
export function parsePairCode(pairCode) {
  const letters = pairCode.replace(/[\s/_-]/g, '');
  return { base: letters.slice(0, 3), quote: letters.slice(3) };
}

/** Lists the pairs that suit the two countries, most useful first. The dollar is always the base. */
export function listDefaultPairCodes({ homeCountry, currentCountry }) {
  const homeCurrency = getCountryCurrency(homeCountry);
  const localCurrency = getCountryCurrency(currentCountry);
  const pairCodes = [
    [REFERENCE_CURRENCY, localCurrency],
    [localCurrency, homeCurrency],
    [REFERENCE_CURRENCY, homeCurrency],
    // Prices in Laos are often in baht.
    ...(localCurrency === 'LAK' ? [['THB', 'LAK']] : []),
    ...REGIONAL_CURRENCIES.map((currency) => [currency, homeCurrency]),
  ]
    .filter(([base, quote]) => base !== quote)
    .map(([base, quote]) =>
      formatPairCode(quote === REFERENCE_CURRENCY ? { base: quote, quote: base } : { base, quote }),
    );
  return [...new Set(pairCodes)];
}

/**
 * Returns the user's pairs as `{ code, base, quote, isPinned }`. `choiceByPairCode` holds only what
 * the user changed (`pinned`, `listed` or `removed`), so the rest keeps following `countries`.
 */
export function listSavedPairs(countries, choiceByPairCode) {
  const defaultChoices = listDefaultPairCodes(countries).map((code, index) => [
    code,
    index < DEFAULT_PINNED_COUNT ? 'pinned' : 'listed',
  ]);
  return Object.entries({ ...Object.fromEntries(defaultChoices), ...choiceByPairCode })
    .filter(([, choice]) => choice !== 'removed')
    .map(([code, choice]) => ({ code, ...parsePairCode(code), isPinned: choice === 'pinned' }));
}

export function isPairSaved(pair, savedPairs) {
  return savedPairs.some(({ code }) => code === formatPairCode(pair));
}

/** Returns `pair`, or if that is saved, another pair with its quote currency that is not. */
export function suggestNewPair(pair, savedPairs) {
  const candidates = [pair.base, ...CURRENCY_CODES]
    .filter((base) => base !== pair.quote)
    .map((base) => ({ base, quote: pair.quote }));
  return candidates.find((candidate) => !isPairSaved(candidate, savedPairs)) ?? pair;
}

export function swapPair({ base, quote }) {
  return { base: quote, quote: base };
}

/** Sets `side`, `base` or `quote`, to `currency`. Choosing the other side's currency swaps the two. */
export function replacePairCurrency({ base, quote }, side, currency) {
  const pair = { base, quote, [side]: currency };
  return pair.base === pair.quote ? swapPair({ base, quote }) : pair;
}
