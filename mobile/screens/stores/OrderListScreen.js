import { formatPrice } from '@majung/common/rules/money.js';
import { useNavigation } from '@react-navigation/native';
import HistoryCard from '../../components/stores/HistoryCard.js';
import PaymentTag from '../../components/stores/PaymentTag.js';
import ReorderButton from '../../components/stores/ReorderButton.js';
import CardListSkeleton from '../../components/ui/CardListSkeleton.js';
import PagedList from '../../components/ui/PagedList.js';
import Screen from '../../components/ui/Screen.js';
import SignInGate from '../../components/ui/SignInGate.js';
import Tag from '../../components/ui/Tag.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useOrders } from '../../services/orderService.js';
import { APPEARANCE_BY_ORDER_STAGE } from '../../utils/orderStageAppearance.js';
import { describeOrderItem, getOrderStage } from '../../utils/storeLabels.js';

function OrderCard({ order }) {
  const { t, formatInstant } = useLocale();
  const navigation = useNavigation();
  const { id, items, total, currency, createdAt, timeZone } = order;
  const stage = getOrderStage(order);
  return (
    <HistoryCard
      record={order}
      tags={
        <>
          <Tag tone={APPEARANCE_BY_ORDER_STAGE[stage].tone} label={t(`orders.stages.${stage}`)} />
          {order.paymentStatus === 'refundDue' && <PaymentTag order={order} />}
        </>
      }
      summary={items.map(describeOrderItem).join(', ')}
      details={[formatPrice(total, currency), formatInstant(createdAt, 'dateTime', timeZone)]}
      onPress={() => navigation.navigate('Order', { id })}
    >
      <ReorderButton order={order} variant="secondary" isSmall />
    </HistoryCard>
  );
}

function OrderList() {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <PagedList
      query={useOrders()}
      skeleton={<CardListSkeleton />}
      errorTitle={t('orders.errorTitle')}
      emptyState={{
        illustration: 'takeout-box',
        title: t('orders.emptyTitle'),
        message: t('orders.emptyMessage'),
        action: { label: t('stores.browse'), onPress: () => navigation.navigate('Stores') },
      }}
      renderItem={({ item }) => <OrderCard order={item} />}
    />
  );
}

export default function OrderListScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('orders.title')}>
      <SignInGate reason={t('orders.guestReason')} illustration="takeout-box">
        <OrderList />
      </SignInGate>
    </Screen>
  );
}
