import { computeOrderTotals } from '@majung/common/rules/stores/orders.js';
import { matchesSubmittedValues } from '@majung/common/rules/stores/repeatedRequests.js';
import { createCheckoutFormSchema, ORDER_MODES } from '@majung/common/schemas/orderSchemas.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevice } from '../contexts/AppContext.js';
import { useOrderCreation, useOrderPayment } from '../services/orderService.js';
import { useCart } from '../state/cartStore.js';
import { checkoutDraftStore } from '../state/checkoutDraftStore.js';
import { useSettings } from '../state/settingsStore.js';
import { useStoreApi } from '../state/storeHooks.js';
import { showToast } from '../utils/toasts.js';
import { useLocale } from './useLocale.js';
import { useNotificationPermission } from './useNotificationPermission.js';
import { useSchemaForm } from './useSchemaForm.js';

const CHECKOUT_ROUTE_NAMES = ['Cart', 'Checkout'];

const chooseOption = (options, preferredOption) =>
  options.includes(preferredOption) ? preferredOption : options[0];

/** Returns the checkout `form` for the cart's reconciled `items`, and the `modes` that the store offers. */
export function useCheckoutForm(business, items) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { homeCountry } = useSettings();
  const { clientId, clearCart } = useCart();
  const draftStore = useStoreApi(checkoutDraftStore);
  const { requestPermission } = useNotificationPermission();
  const creation = useOrderCreation();
  const payment = useOrderPayment();

  function showOrder(id) {
    const previousRoutes = navigation
      .getState()
      .routes.filter(({ name }) => !CHECKOUT_ROUTE_NAMES.includes(name));
    navigation.reset({
      index: previousRoutes.length,
      routes: [...previousRoutes, { name: 'Order', params: { id } }],
    });
  }

  async function submitOrder({ paymentMethod, ...details }) {
    const order = await creation.mutateAsync({
      ...details,
      clientId,
      businessId: business.id,
      items: items.map(({ menuItemId, qty, price }) => ({ menuItemId, qty, price })),
      expectedTotal: computeOrderTotals(business, { items, mode: details.mode }).total,
    });
    // The order exists even if its payment fails. The order's screen then offers the payment again.
    await Promise.allSettled([payment.mutateAsync({ id: order.id, paymentMethod })]);
    if (matchesSubmittedValues(order, details)) haptics.playSuccess();
    else showToast(t('stores.changesNotApplied'), 'error');
    showOrder(order.id);
    clearCart();
    draftStore.setState({ note: '' });
    requestPermission();
  }

  const modes = ORDER_MODES.filter((mode) => business.offers[mode]);
  const draft = draftStore.getState();
  const form = useSchemaForm({
    schema: createCheckoutFormSchema(business, homeCountry),
    defaultValues: {
      ...draft,
      mode: chooseOption(modes, draft.mode),
      paymentMethod: chooseOption(business.paymentMethods, draft.paymentMethod),
    },
    onSubmit: submitOrder,
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => draftStore.setState(values),
      }),
    [subscribe, draftStore],
  );
  return { form, modes };
}
