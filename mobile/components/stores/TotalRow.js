import { useHomeCurrencyEquivalent } from '../../services/rateService.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import AmountRow from './AmountRow.js';

/** A receipt's last line, with its equivalent in the home currency. */
export default function TotalRow({ label, amount, currency }) {
  const equivalent = useHomeCurrencyEquivalent()(amount, currency);
  return (
    <Column gap="xxs">
      <AmountRow variant="subheading" label={label} amount={amount} currency={currency} />
      {equivalent && (
        <AppText variant="caption" color="textSecondary" align="right" isNumeric>
          {equivalent}
        </AppText>
      )}
    </Column>
  );
}
