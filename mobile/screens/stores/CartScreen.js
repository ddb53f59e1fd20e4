import {
  computeOrderTotals,
  findDeliveryRefusal,
  findServiceRefusal,
  findStoreRefusal,
} from '@majung/common/rules/stores/orders.js';
import CartItemRow from '../../components/stores/CartItemRow.js';
import CartLoader from '../../components/stores/CartLoader.js';
import CartSuggestions from '../../components/stores/CartSuggestions.js';
import StorePhoto from '../../components/stores/StorePhoto.js';
import TotalRow from '../../components/stores/TotalRow.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import HeaderButton from '../../components/ui/HeaderButton.js';
import ListRow from '../../components/ui/ListRow.js';
import Notice from '../../components/ui/Notice.js';
import OfflineNotice from '../../components/ui/OfflineNotice.js';
import RowGroup from '../../components/ui/RowGroup.js';
import Screen from '../../components/ui/Screen.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { useSignedInAction } from '../../hooks/useSignedInAction.js';
import ConfirmationSheet from '../../modals/ConfirmationSheet.js';
import { useCart } from '../../state/cartStore.js';
import { describeError } from '../../utils/errorMessages.js';
import { describeDeliveryTerms } from '../../utils/storeLabels.js';

function SubtotalCard({ business, items }) {
  const { t } = useLocale();
  const { subtotal } = computeOrderTotals(business, { items, mode: 'takeout' });
  const deliveryRefusal = findDeliveryRefusal(business, { subtotal });
  return (
    <Card gap="md">
      <TotalRow label={t('orders.subtotal')} amount={subtotal} currency={business.currency} />
      {business.offers.delivery && (
        <Notice
          tone={deliveryRefusal ? 'warning' : 'primary'}
          icon="bicycle-outline"
          message={
            deliveryRefusal ? describeError(deliveryRefusal) : describeDeliveryTerms(t, business)
          }
        />
      )}
    </Card>
  );
}

function CartFooter({ business, items, onCheckoutPress }) {
  const { t } = useLocale();
  const storeRefusal = findStoreRefusal(business, useNow());
  const refusal =
    storeRefusal ?? (business.offers.delivery ? null : findServiceRefusal(business, 'takeout'));
  const hasUnavailableItems = items.some(({ available }) => !available);
  const problem = refusal
    ? describeError(refusal)
    : hasUnavailableItems && t('cart.hasUnavailableItems');

  return (
    <>
      {problem && <Notice message={problem} />}
      <Button label={t('cart.checkOut')} disabled={Boolean(problem)} onPress={onCheckoutPress} />
    </>
  );
}

export default function CartScreen({ navigation }) {
  const { t } = useLocale();
  const { setQuantity, clearCart } = useCart();
  const clearSheet = useDisclosure();
  const openCheckout = useSignedInAction(t('checkout.guestReason'), () =>
    navigation.navigate('Checkout'),
  );
  const screenProps = {
    title: t('cart.title'),
    headerActions: (
      <HeaderButton icon="trash-outline" label={t('cart.clear')} onPress={clearSheet.open} />
    ),
  };

  const renderCart = ({ business, menuItems, items }) => (
    <Screen
      {...screenProps}
      footer={<CartFooter business={business} items={items} onCheckoutPress={openCheckout} />}
    >
      <OfflineNotice isBanner />
      <ScreenScrollView>
        <RowGroup>
          <ListRow
            leading={<StorePhoto business={business} size={32} />}
            title={business.name}
            value={t('cart.addMore')}
            onPress={() => navigation.popTo('Store', { id: business.id })}
          />
          {items.map((item) => (
            <CartItemRow
              key={item.menuItemId}
              item={item}
              currency={business.currency}
              onQuantityChange={(qty) => setQuantity(business, item, qty)}
            />
          ))}
        </RowGroup>
        <SubtotalCard business={business} items={items} />
        <CartSuggestions business={business} menuItems={menuItems} />
      </ScreenScrollView>
    </Screen>
  );

  return (
    <>
      <CartLoader {...screenProps}>{renderCart}</CartLoader>
      {clearSheet.isOpen && (
        <ConfirmationSheet
          isDestructive
          title={t('cart.clearTitle')}
          confirmLabel={t('cart.clear')}
          onConfirm={clearCart}
          onClose={clearSheet.close}
        />
      )}
    </>
  );
}
