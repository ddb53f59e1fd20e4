import { formatPhoneNumber } from '@majung/common/rules/phoneNumbers.js';
import { canChoosePaymentMethod } from '@majung/common/rules/stores/payments.js';
import { useCountryPhrases } from '../../hooks/useCountryPhrases.js';
import { useLocale } from '../../hooks/useLocale.js';
import ListRow from '../ui/ListRow.js';
import RowGroup from '../ui/RowGroup.js';

/** What the customer entered, how they pay, and when they ordered. */
export default function OrderDetails({ order, onPaymentPress }) {
  const { t, formatInstant } = useLocale();
  const { address, phone, note, paymentMethod } = order;
  const phrases = useCountryPhrases(order.requestPhraseIds, order.business?.countryCode);
  const requests = [...phrases.map(({ sourceText }) => sourceText), note].filter(Boolean);
  const canChangePayment = canChoosePaymentMethod(order) && Boolean(order.business);

  return (
    <RowGroup>
      {paymentMethod && (
        <ListRow
          icon="wallet-outline"
          title={t(`payments.methods.${paymentMethod}`)}
          subtitle={t(
            canChangePayment ? `payments.methodHints.${paymentMethod}` : 'payments.title',
          )}
          {...(canChangePayment && {
            accessibilityHint: t('payments.change'),
            onPress: onPaymentPress,
          })}
        />
      )}
      {address && (
        <ListRow
          icon="location-outline"
          title={address}
          subtitle={phone && formatPhoneNumber(phone)}
        />
      )}
      {requests.length > 0 && (
        <ListRow
          icon="chatbox-ellipses-outline"
          title={t('checkout.requests')}
          subtitle={requests.join('\n')}
        />
      )}
      <ListRow
        icon="time-outline"
        title={formatInstant(order.createdAt, 'weekdayDateTime', order.timeZone)}
        subtitle={t('orders.orderedAt')}
      />
    </RowGroup>
  );
}
