import { formatPrice } from '@majung/common/rules/money.js';
import { isPaymentQrAvailable } from '@majung/common/rules/stores/payments.js';
import { ORDER_REFUSAL_REASONS, orderUpdateSchema } from '@majung/common/schemas/orderSchemas.js';
import { useState } from 'react';
import { useIsOnline } from '../../../hooks/useConnection.js';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { useLocale } from '../../../hooks/useLocale.js';
import ConfirmationSheet from '../../../modals/ConfirmationSheet.js';
import OptionSheet from '../../../modals/OptionSheet.js';
import RefusalSheet from '../../../modals/RefusalSheet.js';
import { useOrderTransition } from '../../../services/businessConsoleService.js';
import { getOrderStage } from '../../../utils/storeLabels.js';
import Button from '../../ui/Button.js';
import IconButton from '../../ui/IconButton.js';
import Row from '../../ui/Row.js';

const ESTIMATES_MINUTES = [10, 15, 25, 40, 60, 90];
const DEFAULT_ESTIMATE_MINUTES = 25;
const NEXT_STATUS = { placed: 'accepted', accepted: 'ready', ready: 'delivered' };

function listRefusalReasons({ status, mode }) {
  const isApplicableByReason = { noShow: status === 'ready', outOfArea: mode === 'delivery' };
  return ORDER_REFUSAL_REASONS.filter((reason) => isApplicableByReason[reason] ?? true);
}

/** Returns the key under `queue.refusal` that says what ending `order` does to its payment, or null. */
function findRefundWarningName(order) {
  if (order.paymentStatus === 'paid')
    return order.paymentMethod === 'card' ? 'cardRefund' : 'directRefund';
  return isPaymentQrAvailable(order) ? 'unconfirmedTransfer' : null;
}

/** The buttons that move an active order to its next status, or end it with a reason. */
export default function OrderStatusActions({ order, showsRefusal }) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const [estimateMinutes, setEstimateMinutes] = useState(DEFAULT_ESTIMATE_MINUTES);
  const estimateSheet = useDisclosure();
  const refusalSheet = useDisclosure();
  const unpaidSheet = useDisclosure();
  const transition = useOrderTransition(order.id);
  const sheetTransition = useOrderTransition(order.id, { isErrorHandled: true });

  const isNew = order.status === 'placed';
  const nextStatus = NEXT_STATUS[order.status];
  const refusalStatus = isNew ? 'rejected' : 'cancelled';
  const isPaid = order.paymentStatus === 'paid';
  const warningName = findRefundWarningName(order);
  const total = formatPrice(order.total, order.currency);

  function handleAdvancePress() {
    if (nextStatus === 'delivered' && !isPaid && order.paymentMethod !== 'cash') unpaidSheet.open();
    else transition.mutate({ status: nextStatus, ...(isNew && { estimateMinutes }) });
  }

  return (
    <>
      <Row>
        {showsRefusal && (
          <Button
            isSmall
            variant="secondary"
            label={t(`queue.refusal.${refusalStatus}.action`)}
            disabled={!isOnline}
            onPress={refusalSheet.open}
          />
        )}
        <Button
          isSmall
          flex={1}
          variant={isNew || showsRefusal || nextStatus === 'delivered' ? 'primary' : 'secondary'}
          label={t(`queue.actions.${getOrderStage({ ...order, status: nextStatus })}`, {
            minutes: estimateMinutes,
          })}
          disabled={!isOnline}
          isLoading={transition.isPending}
          onPress={handleAdvancePress}
        />
        {isNew && (
          <IconButton
            icon="timer-outline"
            background="primaryTint"
            label={t('queue.changeEstimate')}
            onPress={estimateSheet.open}
          />
        )}
      </Row>
      {estimateSheet.isOpen && (
        <OptionSheet
          title={t('queue.estimate')}
          options={ESTIMATES_MINUTES.map((minutes) => ({
            value: minutes,
            label: t('queue.minutes', { minutes }),
          }))}
          value={estimateMinutes}
          onSelect={setEstimateMinutes}
          onClose={estimateSheet.close}
        />
      )}
      {refusalSheet.isOpen && (
        <RefusalSheet
          title={t(`queue.refusal.${refusalStatus}.title`, { number: order.number })}
          confirmLabel={t(`queue.refusal.${refusalStatus}.confirm`)}
          warning={warningName && t(`queue.refusal.${warningName}`, { total })}
          schema={orderUpdateSchema}
          status={refusalStatus}
          reasons={listRefusalReasons(order)}
          onSubmit={sheetTransition.mutateAsync}
          onClose={refusalSheet.close}
        />
      )}
      {unpaidSheet.isOpen && (
        <ConfirmationSheet
          title={t('queue.unpaid.title')}
          message={t('queue.unpaid.message', { total })}
          confirmLabel={t('queue.unpaid.confirm')}
          onConfirm={() => sheetTransition.mutateAsync({ status: 'delivered' })}
          onClose={unpaidSheet.close}
        />
      )}
    </>
  );
}
