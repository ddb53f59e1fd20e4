import { reconcileCartItems } from '@majung/common/rules/stores/menu.js';
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useBusiness, useMenuItems } from '../../services/storeService.js';
import { useCart } from '../../state/cartStore.js';
import CardListSkeleton from '../ui/CardListSkeleton.js';
import EmptyState from '../ui/EmptyState.js';
import QueryState from '../ui/QueryState.js';
import Screen from '../ui/Screen.js';

function FilledCartLoader({ cart, children, ...screenProps }) {
  const { t } = useLocale();
  const businessQuery = useBusiness(cart.business.id);
  const menuQuery = useMenuItems(cart.business.id);
  const unreadyQuery = [businessQuery, menuQuery].find(
    ({ data, error }) => !data || error?.code === 'NOT_FOUND',
  );

  if (!unreadyQuery)
    return children({
      business: businessQuery.data,
      menuItems: menuQuery.data,
      items: reconcileCartItems(cart.items, menuQuery.data),
    });
  return (
    <Screen {...screenProps}>
      <QueryState
        query={unreadyQuery}
        skeleton={<CardListSkeleton />}
        errorTitle={t('stores.storeErrorTitle')}
      />
    </Screen>
  );
}

/**
 * Renders the screen `children({ business, menuItems, items })`, with the cart's items as the menu
 * has them now. Until then, it renders a Screen with `screenProps` in the empty, loading or error
 * state.
 */
export default function CartLoader({ children, ...screenProps }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const cart = useCart();

  if (cart.business)
    return (
      <FilledCartLoader cart={cart} {...screenProps}>
        {children}
      </FilledCartLoader>
    );
  return (
    <Screen title={screenProps.title}>
      <EmptyState
        illustration="shopping-cart"
        title={t('cart.emptyTitle')}
        message={t('cart.emptyMessage')}
        action={{ label: t('stores.browse'), onPress: () => navigation.popTo('Stores') }}
      />
    </Screen>
  );
}
