import { computeLineTotal } from '@majung/common/rules/stores/orders.js';
import { useLocale } from '../../hooks/useLocale.js';
import { describeOrderItem } from '../../utils/storeLabels.js';
import Column from '../ui/Column.js';
import AmountRow from './AmountRow.js';

/** The dishes and the delivery fee of `order`. A kitchen sets `showsLocalNames`. */
export default function OrderLines({
  order: { items, mode, deliveryFee, currency },
  showsLocalNames,
}) {
  const { t } = useLocale();
  return (
    <Column>
      {items.map((item, index) => (
        <AmountRow
          key={index}
          label={describeOrderItem(item)}
          note={showsLocalNames && item.localName}
          amount={computeLineTotal(item)}
          currency={currency}
        />
      ))}
      {mode === 'delivery' && (
        <AmountRow label={t('orders.deliveryFee')} amount={deliveryFee} currency={currency} />
      )}
    </Column>
  );
}
