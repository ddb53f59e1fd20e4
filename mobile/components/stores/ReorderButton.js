import { ACTIVE_ORDER_STATUSES } from '@majung/common/rules/stores/orders.js';
import { useNavigation } from '@react-navigation/native';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import CartReplacementSheet from '../../modals/CartReplacementSheet.js';
import { useCart } from '../../state/cartStore.js';
import Button from '../ui/Button.js';

/** Fills the cart with an order's dishes. The cart then shows what has changed on the menu. */
export default function ReorderButton({ order, ...buttonProps }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const cart = useCart();
  const confirmationSheet = useDisclosure();
  if (!order.business || ACTIVE_ORDER_STATUSES.includes(order.status)) return null;

  function fillCart() {
    cart.replaceCart({ ...order.business, currency: order.currency }, order.items);
    confirmationSheet.close();
    navigation.navigate('Cart');
  }

  return (
    <>
      <Button
        icon="repeat"
        label={t('orders.reorder')}
        onPress={cart.business ? confirmationSheet.open : fillCart}
        {...buttonProps}
      />
      {confirmationSheet.isOpen && (
        <CartReplacementSheet onConfirm={fillCart} onClose={confirmationSheet.close} />
      )}
    </>
  );
}
