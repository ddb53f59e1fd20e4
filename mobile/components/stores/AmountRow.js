import { formatMoney } from '@majung/common/rules/money.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';

/** A line of a receipt. `note` sits under the label. */
export default function AmountRow({ label, note, amount, currency, variant = 'body' }) {
  return (
    <Row gap="md" align="flex-start">
      <Column gap="none" flex={1}>
        <AppText variant={variant}>{label}</AppText>
        {Boolean(note) && (
          <AppText variant="caption" color="textSecondary">
            {note}
          </AppText>
        )}
      </Column>
      <AppText variant={variant} isNumeric>
        {formatMoney(amount, currency)}
      </AppText>
    </Row>
  );
}
