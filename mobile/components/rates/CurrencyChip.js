import { CURRENCIES } from '@majung/common/content/currencies.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import CurrencySheet from '../../modals/CurrencySheet.js';
import Chip from '../ui/Chip.js';

export default function CurrencyChip({ pair, side, onPairChange }) {
  const { t } = useLocale();
  const sheet = useDisclosure();
  const currency = pair[side];
  const sideLabel = t(`exchange.${side}`);
  return (
    <>
      <Chip
        hasMenu
        countryCode={CURRENCIES[currency].countryCode}
        label={currency}
        aria-label={`${sideLabel}, ${currency}`}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <CurrencySheet pair={pair} side={side} onPairChange={onPairChange} onClose={sheet.close} />
      )}
    </>
  );
}
