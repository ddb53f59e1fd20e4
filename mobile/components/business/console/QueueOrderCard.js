import { formatMoney } from '@majung/common/rules/money.js';
import { ACTIVE_ORDER_STATUSES, countMinutesToAnswer } from '@majung/common/rules/stores/orders.js';
import { useState } from 'react';
import { useLocale } from '../../../hooks/useLocale.js';
import { useNow } from '../../../hooks/useNow.js';
import { spacing } from '../../../theme/index.js';
import { describeOrderItem, getOrderStage } from '../../../utils/storeLabels.js';
import OrderLines from '../../stores/OrderLines.js';
import PaymentTag from '../../stores/PaymentTag.js';
import AppText from '../../ui/AppText.js';
import Column from '../../ui/Column.js';
import Icon from '../../ui/Icon.js';
import Notice from '../../ui/Notice.js';
import Row from '../../ui/Row.js';
import Tag from '../../ui/Tag.js';
import Touchable from '../../ui/Touchable.js';
import CustomerRow from './CustomerRow.js';
import DeliveryAddress from './DeliveryAddress.js';
import KitchenRequests from './KitchenRequests.js';
import OrderPaymentAction from './OrderPaymentAction.js';
import OrderStatusActions from './OrderStatusActions.js';
import QueueCard from './QueueCard.js';
import RefusalNotice from './RefusalNotice.js';

const TONE_BY_STATUS = { placed: 'danger', accepted: 'info', ready: 'strong' };
const EXPIRY_WARNING_MINUTES = 10;

function ExpiryWarning({ order }) {
  const { t } = useLocale();
  const minutes = countMinutesToAnswer(order, useNow());
  if (minutes > EXPIRY_WARNING_MINUTES) return null;
  return <Notice tone="danger" icon="alarm-outline" message={t('queue.expiresIn', { minutes })} />;
}

function OrderTime({ order: { status, createdAt, estimatedReadyAt, timeZone } }) {
  const { t, formatAge, formatInstant } = useLocale();
  const now = useNow();
  const showsDueTime = status === 'accepted' && Boolean(estimatedReadyAt);
  const isLate = showsDueTime && new Date(estimatedReadyAt) < now;
  return (
    <AppText
      variant={isLate ? 'captionStrong' : 'caption'}
      color={isLate ? 'danger' : 'textSecondary'}
    >
      {showsDueTime
        ? t(isLate ? 'queue.overdue' : 'queue.due', {
            time: formatInstant(estimatedReadyAt, 'clock', timeZone),
          })
        : formatAge(createdAt, now)}
    </AppText>
  );
}

function OrderHeading({ order, isExpanded }) {
  const { t } = useLocale();
  return (
    <Row gap="xs">
      <Row wraps flex={1}>
        <AppText variant="heading">{order.number}</AppText>
        <Tag
          label={t(`queue.stages.${getOrderStage(order)}`)}
          tone={TONE_BY_STATUS[order.status] ?? 'neutral'}
        />
        {order.status !== 'delivered' && <Tag label={t(`storeServices.${order.mode}`)} />}
      </Row>
      <OrderTime order={order} />
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="iconMuted" />
    </Row>
  );
}

/** The dishes in one paragraph, and again by their local names while the kitchen prepares them. */
function ItemSummary({ order: { items, status } }) {
  const showsLocalNames = status === 'accepted' && items.some(({ localName }) => localName);
  const localItems = items.map(({ qty, name, localName }) => ({ qty, name: localName ?? name }));
  return (
    <Column gap="xxs">
      <AppText color="textSecondary">{items.map(describeOrderItem).join(', ')}</AppText>
      {showsLocalNames && (
        <AppText color="textSecondary">{localItems.map(describeOrderItem).join(', ')}</AppText>
      )}
    </Column>
  );
}

function PaymentLine({ order }) {
  const { t } = useLocale();
  const { paymentMethod, paymentStatus, mode } = order;
  const isCashDue = paymentMethod === 'cash' && paymentStatus === 'pending';
  const methodKey = paymentMethod ? `payments.methods.${paymentMethod}` : 'orders.total';
  return (
    <Row>
      <Row wraps flex={1}>
        <AppText weight="bold">{t(isCashDue ? `queue.cashDue.${mode}` : methodKey)}</AppText>
        {!isCashDue && <PaymentTag order={order} />}
      </Row>
      <AppText weight="bold" isNumeric>
        {formatMoney(order.total, order.currency)}
      </AppText>
    </Row>
  );
}

/** Shows what the order's next step needs. Its heading expands the prices and the customer's contact. */
export default function QueueOrderCard({ order, countryCode, onSeen }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isNew = order.status === 'placed';
  const isActive = ACTIVE_ORDER_STATUSES.includes(order.status);
  const showsDetails = isNew || isExpanded;

  return (
    <QueueCard isNew={isNew} onTouchStart={isNew ? onSeen : undefined}>
      <Touchable
        aria-expanded={isExpanded}
        hitSlop={spacing.md}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <OrderHeading order={order} isExpanded={isExpanded} />
      </Touchable>
      {isNew && <ExpiryWarning order={order} />}
      <Column>
        {showsDetails ? (
          <OrderLines order={order} showsLocalNames />
        ) : (
          <ItemSummary order={order} />
        )}
        <PaymentLine order={order} />
      </Column>
      {(showsDetails || isActive) && <KitchenRequests order={order} countryCode={countryCode} />}
      {(showsDetails || isActive) && <DeliveryAddress order={order} />}
      {(isExpanded || order.status === 'ready') && <CustomerRow request={order} />}
      <RefusalNotice request={order} />
      <OrderPaymentAction order={order} />
      {isActive && <OrderStatusActions order={order} showsRefusal={showsDetails} />}
    </QueueCard>
  );
}
