import { formatPrice } from '@majung/common/rules/money.js';
import { ABORTED_ORDER_STATUSES } from '@majung/common/rules/stores/orders.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useOrderPayment } from '../../services/orderService.js';
import Notice from '../ui/Notice.js';

/** Returns a key under `payments.notices`, or null when the payment needs no attention. */
function findNoticeName({ status, paymentStatus, paymentMethod, acceptedAt }) {
  if (paymentStatus === 'processing') return 'processing';
  if (paymentStatus === 'refundDue')
    return paymentMethod === 'card' ? 'cardRefundDue' : 'directRefundDue';
  if (!['unpaid', 'declined'].includes(paymentStatus)) return null;
  if (!ABORTED_ORDER_STATUSES.includes(status)) return paymentStatus;
  return paymentMethod === 'bankQr' && acceptedAt ? 'unconfirmedTransfer' : null;
}

export default function PaymentNotice({ order, onChoosePress }) {
  const { t } = useLocale();
  const payment = useOrderPayment();
  const noticeName = findNoticeName(order);
  if (!noticeName) return null;

  const chooseAction = { label: t('common.choose'), onPress: onChoosePress };
  const actionByNoticeName = {
    unpaid: chooseAction,
    declined: chooseAction,
    processing: { label: t('payments.checkAgain'), onPress: () => payment.mutate(order) },
  };
  return (
    <Notice
      icon="wallet-outline"
      message={t(`payments.notices.${noticeName}`, {
        total: formatPrice(order.total, order.currency),
      })}
      action={actionByNoticeName[noticeName]}
    />
  );
}
