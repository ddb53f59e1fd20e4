import { groupMenuBySection } from '@majung/common/rules/stores/menu.js';
import { offersOrders } from '@majung/common/rules/stores/orders.js';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../contexts/AppContext.js';
import { useBottomInset } from '../../contexts/ScreenContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useRefreshControl } from '../../hooks/useRefreshControl.js';
import CartReplacementSheet from '../../modals/CartReplacementSheet.js';
import { useMenuItems } from '../../services/storeService.js';
import { useCart } from '../../state/cartStore.js';
import { spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import ChipGroup from '../ui/ChipGroup.js';
import Column from '../ui/Column.js';
import EmptyState from '../ui/EmptyState.js';
import QueryState from '../ui/QueryState.js';
import SectionHeader from '../ui/SectionHeader.js';
import { CART_BAR_CLEARANCE } from './CartBar.js';
import MenuItemRow from './MenuItemRow.js';

/** Returns the list's rows: `{ id, heading }` before each section's dishes, if there are sections. */
function listMenuRows(groups, getSectionName) {
  return groups.flatMap(({ section, menuItems }) => {
    if (!section && groups.length === 1) return menuItems;
    return [{ id: `section ${section ?? ''}`, heading: getSectionName(section) }, ...menuItems];
  });
}

/** A store's menu in sections, which scrolls together with `header`. */
export default function StoreMenu({ business, header, onRefresh }) {
  const { t } = useLocale();
  const { haptics } = useDevice();
  const cart = useCart();
  const menuQuery = useMenuItems(business.id);
  const refreshControl = useRefreshControl(() => Promise.all([onRefresh(), menuQuery.refetch()]));
  const paddingBottom = spacing.lg + useBottomInset() + CART_BAR_CLEARANCE;
  const [selectedSection, setSelectedSection] = useState(undefined);
  const [replacingItem, setReplacingItem] = useState(null);

  const getSectionName = (section) => section ?? t('stores.otherSection');
  const groups = groupMenuBySection(menuQuery.data ?? []);
  const selectedGroup = groups.find(({ section }) => section === selectedSection);
  const takesOrders = offersOrders(business);

  function saveQuantity(menuItem, qty) {
    haptics.playTap();
    cart.setQuantity(business, { ...menuItem, menuItemId: menuItem.id }, qty);
  }

  function handleQuantityChange(menuItem, qty) {
    if (cart.business && cart.business.id !== business.id) setReplacingItem(menuItem);
    else saveQuantity(menuItem, qty);
  }

  const renderRow = ({ item }) =>
    item.heading ? (
      <AppText variant="captionStrong" color="primaryText" role="heading" style={styles.inset}>
        {item.heading}
      </AppText>
    ) : (
      <MenuItemRow
        menuItem={item}
        qty={cart.items.find(({ menuItemId }) => menuItemId === item.id)?.qty ?? 0}
        onQuantityChange={takesOrders ? (qty) => handleQuantityChange(item, qty) : undefined}
      />
    );

  const renderSectionChips = () => {
    if (groups.length === 0)
      return (
        <EmptyState
          isCompact
          illustration="memo"
          title={t('stores.emptyMenuTitle')}
          message={t('stores.emptyMenuMessage')}
        />
      );
    if (groups.length === 1) return null;
    const options = groups.map(({ section }) => ({
      value: section,
      label: getSectionName(section),
    }));
    return (
      <ChipGroup
        isScrollable
        options={[{ value: undefined, label: t('common.all') }, ...options]}
        value={selectedGroup?.section}
        onChange={setSelectedSection}
      />
    );
  };

  return (
    <>
      <FlashList
        data={listMenuRows(selectedGroup ? [selectedGroup] : groups, getSectionName)}
        keyExtractor={(item) => item.id}
        getItemType={(item) => (item.heading ? 'heading' : 'dish')}
        renderItem={renderRow}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          <>
            {header}
            <Column style={styles.inset}>
              <SectionHeader title={t('stores.menu')} />
              <QueryState isCompact query={menuQuery} errorTitle={t('stores.menuErrorTitle')}>
                {renderSectionChips}
              </QueryState>
            </Column>
          </>
        }
      />
      {replacingItem && (
        <CartReplacementSheet
          onConfirm={() => saveQuantity(replacingItem, 1)}
          onClose={() => setReplacingItem(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
