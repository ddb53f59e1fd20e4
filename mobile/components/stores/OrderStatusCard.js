import {
  ABORTED_ORDER_STATUSES,
  ORDER_ANSWER_TIMEOUT_MINUTES,
} from '@majung/common/rules/stores/orders.js';
import { useLocale } from '../../hooks/useLocale.js';
import { APPEARANCE_BY_ORDER_STAGE } from '../../utils/orderStageAppearance.js';
import { getOrderStage } from '../../utils/storeLabels.js';
import OrderTimeline from './OrderTimeline.js';
import StatusCard from './StatusCard.js';

export default function OrderStatusCard({ order }) {
  const { t, formatInstant } = useLocale();
  const { status, number, estimatedReadyAt, timeZone } = order;
  const stage = getOrderStage(order);
  const isAborted = ABORTED_ORDER_STATUSES.includes(status);

  function describeNextStep() {
    if (status === 'accepted' && estimatedReadyAt)
      return t('orders.readyAt', { time: formatInstant(estimatedReadyAt, 'time', timeZone) });
    return t(`orders.hints.${stage}`, { number, minutes: ORDER_ANSWER_TIMEOUT_MINUTES });
  }

  return (
    <StatusCard
      record={order}
      title={t(`orders.stages.${stage}`)}
      hint={!isAborted && describeNextStep()}
      illustration={APPEARANCE_BY_ORDER_STAGE[stage].illustration}
    >
      {!isAborted && <OrderTimeline order={order} />}
    </StatusCard>
  );
}
