import { formatPrice } from '@majung/common/rules/money.js';
import { computeOrderTotals } from '@majung/common/rules/stores/orders.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useBottomInset } from '../../contexts/ScreenContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useCart } from '../../state/cartStore.js';
import { colors, radii, shadows, sizes, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';

/** How much room scrolling content leaves for the bar. */
export const CART_BAR_CLEARANCE = sizes.button + spacing.md;

/** Floats over the bottom of a screen while the cart has items. */
export default function CartBar() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { business, items } = useCart();
  const bottom = useBottomInset() + spacing.md;
  if (!business) return null;

  const count = items.reduce((sum, { qty }) => sum + qty, 0);
  const { subtotal } = computeOrderTotals(business, { items, mode: 'takeout' });
  return (
    <Touchable onPress={() => navigation.navigate('Cart')} style={[styles.bar, { bottom }]}>
      <Icon name="bag-handle" size={20} color="onPrimary" />
      <AppText variant="subheading" color="onPrimary" style={styles.label}>
        {t('cart.view', { count })}
      </AppText>
      <AppText variant="subheading" color="onPrimary" isNumeric>
        {formatPrice(subtotal, business.currency)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sheet,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    ...shadows.floating,
  },
  label: { flex: 1 },
});
