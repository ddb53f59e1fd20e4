import { formatPrice } from '@majung/common/rules/money.js';
import { computeOrderTotals, findDeliveryRefusal } from '@majung/common/rules/stores/orders.js';
import { useNavigation } from '@react-navigation/native';
import FormField from '../../components/form/FormField.js';
import FormTextField from '../../components/form/FormTextField.js';
import OptionRowsField from '../../components/form/OptionRowsField.js';
import SubmitButton from '../../components/form/SubmitButton.js';
import CartLoader from '../../components/stores/CartLoader.js';
import DeliveryFields from '../../components/stores/DeliveryFields.js';
import KitchenRequestField from '../../components/stores/KitchenRequestField.js';
import ReceiptCard from '../../components/stores/ReceiptCard.js';
import Card from '../../components/ui/Card.js';
import Notice from '../../components/ui/Notice.js';
import Screen from '../../components/ui/Screen.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import SectionHeader from '../../components/ui/SectionHeader.js';
import SignInGate from '../../components/ui/SignInGate.js';
import { useCheckoutForm } from '../../hooks/useCheckoutForm.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useOrders } from '../../services/orderService.js';
import { useCart } from '../../state/cartStore.js';
import { useIsSignedIn } from '../../state/storeHooks.js';
import { describeError } from '../../utils/errorMessages.js';
import {
  describeDeliveryTerms,
  ICON_BY_SERVICE,
  listPaymentOptions,
} from '../../utils/storeLabels.js';

/** Guards against ordering twice, as when the cart was edited after a lost response. */
function ActiveOrderNotice({ businessId }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { clientId } = useCart();
  const order = useOrders('active').data?.find(
    (candidate) => candidate.businessId === businessId && candidate.clientId !== clientId,
  );
  if (!order) return null;
  return (
    <Notice
      tone="info"
      message={t('checkout.activeOrder', { number: order.number })}
      action={{
        label: t('checkout.viewOrder'),
        onPress: () => navigation.navigate('Order', { id: order.id }),
      }}
    />
  );
}

function CheckoutForm({ business, items }) {
  const { t } = useLocale();
  const { form, modes } = useCheckoutForm(business, items);
  const { control } = form;
  const { currency, countryCode } = business;
  const [mode, deliveryPosition] = form.watch(['mode', 'deliveryPosition']);
  const totals = computeOrderTotals(business, { items, mode });
  const refusal =
    mode === 'delivery' && findDeliveryRefusal(business, { ...totals, deliveryPosition });
  const descriptionByMode = {
    takeout: t('checkout.pickUpAt', { name: business.name }),
    delivery: describeDeliveryTerms(t, business),
  };

  return (
    <Screen
      title={t('checkout.title')}
      footer={
        <>
          {refusal && <Notice message={describeError(refusal)} />}
          <SubmitButton
            form={form}
            disabled={Boolean(refusal)}
            label={t('checkout.submit', { total: formatPrice(totals.total, currency) })}
          />
        </>
      }
    >
      <ScreenScrollView>
        <ActiveOrderNotice businessId={business.id} />
        <SectionHeader title={t('checkout.mode')} />
        <FormField
          component={OptionRowsField}
          control={control}
          name="mode"
          options={modes.map((value) => ({
            value,
            label: t(`storeServices.${value}`),
            icon: ICON_BY_SERVICE[value],
            description: descriptionByMode[value],
          }))}
        />
        {mode === 'delivery' && <DeliveryFields business={business} control={control} />}
        <SectionHeader title={t('payments.title')} />
        <FormField
          component={OptionRowsField}
          control={control}
          name="paymentMethod"
          options={listPaymentOptions(t, business.paymentMethods)}
        />
        <SectionHeader title={t('checkout.requests')} />
        <Card gap="md">
          <FormField
            component={KitchenRequestField}
            control={control}
            name="requestPhraseIds"
            countryCode={countryCode}
          />
          <FormTextField
            control={control}
            name="note"
            label={t('checkout.note')}
            placeholder={t('checkout.notePlaceholder')}
            multiline
          />
        </Card>
        <ReceiptCard order={{ ...totals, items, mode, currency }} />
      </ScreenScrollView>
    </Screen>
  );
}

export default function CheckoutScreen() {
  const { t } = useLocale();
  if (!useIsSignedIn()) {
    return (
      <Screen title={t('checkout.title')}>
        <SignInGate reason={t('checkout.guestReason')} />
      </Screen>
    );
  }
  return (
    <CartLoader title={t('checkout.title')}>
      {(contents) => <CheckoutForm {...contents} />}
    </CartLoader>
  );
}
