import { formatPrice } from '@majung/common/rules/money.js';
import { ABORTED_ORDER_STATUSES } from '@majung/common/rules/stores/orders.js';
import { canConfirmPayment } from '@majung/common/rules/stores/payments.js';
import { useState } from 'react';
import { useIsOnline } from '../../../hooks/useConnection.js';
import { useLocale } from '../../../hooks/useLocale.js';
import ConfirmationSheet from '../../../modals/ConfirmationSheet.js';
import { usePaymentConfirmation } from '../../../services/businessConsoleService.js';
import Button from '../../ui/Button.js';

/** Returns the `paymentStatus` that the owner can confirm, or null. A card is refunded by a job. */
function getConfirmableStatus(order) {
  if (canConfirmPayment(order)) return 'paid';
  return order.paymentStatus === 'refundDue' && order.paymentMethod !== 'card' ? 'refunded' : null;
}

export default function OrderPaymentAction({ order }) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  // The sheet keeps the status that it opened with, even when the order changes under it.
  const [sheetStatus, setSheetStatus] = useState(null);
  const confirmation = usePaymentConfirmation(order.id);
  const confirmableStatus = getConfirmableStatus(order);
  const createsRefund = sheetStatus === 'paid' && ABORTED_ORDER_STATUSES.includes(order.status);
  const messageKey = createsRefund
    ? 'queue.payment.paid.refundMessage'
    : `queue.payment.${sheetStatus}.message`;

  return (
    <>
      {confirmableStatus && (
        <Button
          isSmall
          variant={confirmableStatus === 'paid' ? 'dark' : 'dangerTint'}
          icon={confirmableStatus === 'paid' ? 'cash-outline' : 'arrow-undo-outline'}
          label={t(`queue.payment.${confirmableStatus}.action`)}
          disabled={!isOnline}
          onPress={() => setSheetStatus(confirmableStatus)}
        />
      )}
      {sheetStatus && (
        <ConfirmationSheet
          title={t(`queue.payment.${sheetStatus}.title`, {
            total: formatPrice(order.total, order.currency),
          })}
          message={t(messageKey, { number: order.number })}
          confirmLabel={t(`queue.payment.${sheetStatus}.confirm`)}
          cancelLabel={t('queue.payment.notYet')}
          onConfirm={() => confirmation.mutateAsync({ paymentStatus: sheetStatus })}
          onClose={() => setSheetStatus(null)}
        />
      )}
    </>
  );
}
