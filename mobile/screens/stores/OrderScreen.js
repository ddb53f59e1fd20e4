import { isPaymentQrAvailable } from '@majung/common/rules/stores/payments.js';
import ArrivalPhraseCard from '../../components/stores/ArrivalPhraseCard.js';
import CancellationButton from '../../components/stores/CancellationButton.js';
import OrderDetails from '../../components/stores/OrderDetails.js';
import OrderSkeleton from '../../components/stores/OrderSkeleton.js';
import OrderStatusCard from '../../components/stores/OrderStatusCard.js';
import PaymentNotice from '../../components/stores/PaymentNotice.js';
import PaymentQrCard from '../../components/stores/PaymentQrCard.js';
import ReceiptCard from '../../components/stores/ReceiptCard.js';
import ReorderButton from '../../components/stores/ReorderButton.js';
import StoreContactCard from '../../components/stores/StoreContactCard.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import SignInGate from '../../components/ui/SignInGate.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import PaymentMethodSheet from '../../modals/PaymentMethodSheet.js';
import { useOrder, useOrderCancellation } from '../../services/orderService.js';
import { useIsSignedIn } from '../../state/storeHooks.js';

export default function OrderScreen({ route }) {
  const { t } = useLocale();
  const { id } = route.params;
  const isSignedIn = useIsSignedIn();
  const query = useOrder(id, { enabled: isSignedIn });
  const cancellation = useOrderCancellation(id);
  const paymentSheet = useDisclosure();

  function renderOrder(order) {
    const { business, mode, status } = order;
    const awaitsPickup = mode === 'takeout' && ['accepted', 'ready'].includes(status);
    return (
      <ScreenScrollView onRefresh={query.refetch}>
        <OrderStatusCard order={order} />
        <PaymentNotice order={order} onChoosePress={paymentSheet.open} />
        {isPaymentQrAvailable(order) && <PaymentQrCard order={order} />}
        {business && <StoreContactCard business={business} ownerId={order.ownerId} />}
        <ReceiptCard order={order} />
        {business && awaitsPickup && (
          <ArrivalPhraseCard purpose="pickup" countryCode={business.countryCode} />
        )}
        <OrderDetails order={order} onPaymentPress={paymentSheet.open} />
        {status === 'placed' && (
          <CancellationButton localeSection="orders" onConfirm={cancellation.mutateAsync} />
        )}
        <ReorderButton order={order} />
        {paymentSheet.isOpen && <PaymentMethodSheet order={order} onClose={paymentSheet.close} />}
      </ScreenScrollView>
    );
  }

  return (
    <Screen title={t('orders.orderTitle', { number: query.data?.number ?? '' })}>
      <SignInGate reason={t('orders.guestReason')} illustration="takeout-box">
        <QueryState
          query={query}
          skeleton={<OrderSkeleton />}
          errorTitle={t('orders.orderErrorTitle')}
        >
          {renderOrder}
        </QueryState>
      </SignInGate>
    </Screen>
  );
}
