import { replacePairCurrency } from '@majung/common/rules/currencyPairs.js';
import { useCurrencyOptions } from '../hooks/useCurrencyOptions.js';
import { useLocale } from '../hooks/useLocale.js';
import OptionSheet from './OptionSheet.js';

/** Chooses the currency on one `side` of `pair`: `base` or `quote`. */
export default function CurrencySheet({ pair, side, onPairChange, onClose }) {
  const { t } = useLocale();
  return (
    <OptionSheet
      title={t(`exchange.${side}`)}
      options={useCurrencyOptions()}
      value={pair[side]}
      onSelect={(currency) => onPairChange(replacePairCurrency(pair, side, currency))}
      onClose={onClose}
    />
  );
}
