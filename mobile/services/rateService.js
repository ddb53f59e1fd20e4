import { getCountryCurrency } from '@majung/common/content/currencies.js';
import { formatPairCode } from '@majung/common/rules/currencyPairs.js';
import { MINUTE_MS } from '@majung/common/rules/dates.js';
import { convertAmount, formatAmount, formatMoney } from '@majung/common/rules/money.js';
import {
  deriveRateQuote,
  getRateUpdateTimeMs,
  QUOTED_CURRENCIES,
  RATE_CHART_DAY_COUNT,
  REFERENCE_CURRENCY,
} from '@majung/common/rules/rates.js';
import { useLocale } from '../hooks/useLocale.js';
import { useSettings } from '../state/settingsStore.js';
import { useApiQuery } from './apiHooks.js';

const DOLLAR_PAIR_CODES = QUOTED_CURRENCIES.map((quote) =>
  formatPairCode({ base: REFERENCE_CURRENCY, quote }),
);

function mapObservationsByCurrency(dollarQuotes) {
  return Object.fromEntries(
    dollarQuotes.map(({ quote, history, fetchedAt }) => [
      quote,
      history.map((observation) => ({ ...observation, fetchedAt })),
    ]),
  );
}

/**
 * One cache entry holds every currency's dollar rates, so that any pair can be derived offline.
 * `data` is the `observationsByCurrency` of the rate rules. `dataUpdatedAt` is the time of the
 * newest rate, not of the download.
 */
export function useRates() {
  const { data, error, isRefetchError, refetch } = useApiQuery({
    queryKey: ['rates'],
    path: '/rates',
    query: { pairs: DOLLAR_PAIR_CODES.join(), historyDays: RATE_CHART_DAY_COUNT },
    isPublic: true,
    staleTime: 10 * MINUTE_MS,
    select: mapObservationsByCurrency,
  });
  const updateTimesMs = Object.values(data ?? {}).map((observations) =>
    getRateUpdateTimeMs(observations.at(-1)),
  );
  return { data, error, isRefetchError, refetch, dataUpdatedAt: Math.max(0, ...updateTimesMs) };
}

/**
 * Returns `(amount, currency) => '≈ ₩171,540'`. That gives null for a missing or zero amount, for
 * one in the home currency, and without a rate.
 */
export function useHomeCurrencyEquivalent() {
  const { t } = useLocale();
  const homeCurrency = getCountryCurrency(useSettings().homeCountry);
  const { data: observationsByCurrency = {} } = useRates();

  return function formatHomeCurrencyEquivalent(amount, currency) {
    if (!Number(amount) || currency === homeCurrency) return null;
    const pair = { base: currency, quote: homeCurrency };
    const rateQuote = deriveRateQuote(observationsByCurrency, pair);
    if (!rateQuote) return null;
    const homeAmount = convertAmount(amount, rateQuote.rate, homeCurrency);
    return homeCurrency === 'KRW'
      ? t('exchange.wonEquivalent', { amount: formatAmount(homeAmount, homeCurrency) })
      : t('exchange.equivalent', { money: formatMoney(homeAmount, homeCurrency) });
  };
}
