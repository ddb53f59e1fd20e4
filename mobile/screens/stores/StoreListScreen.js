import { useState } from 'react';
import AdBanner from '../../components/ads/AdBanner.js';
import ActiveOrderBanner from '../../components/stores/ActiveOrderBanner.js';
import CartBar, { CART_BAR_CLEARANCE } from '../../components/stores/CartBar.js';
import StoreCard from '../../components/stores/StoreCard.js';
import StoreFilterBar from '../../components/stores/StoreFilterBar.js';
import StoreListSkeleton from '../../components/stores/StoreListSkeleton.js';
import StoreMap from '../../components/stores/StoreMap.js';
import Column from '../../components/ui/Column.js';
import HeaderButton from '../../components/ui/HeaderButton.js';
import LocationNotice from '../../components/ui/LocationNotice.js';
import PagedList from '../../components/ui/PagedList.js';
import Screen from '../../components/ui/Screen.js';
import SearchField from '../../components/ui/SearchField.js';
import { useLocale } from '../../hooks/useLocale.js';
import { usePosition } from '../../hooks/usePosition.js';
import { useSearchText } from '../../hooks/useSearchText.js';
import { useStoreList } from '../../services/storeService.js';
import { useCart } from '../../state/cartStore.js';
import { useIsSignedIn } from '../../state/storeHooks.js';

// One ad, after the third store.
const AD_INDEX = 2;

export default function StoreListScreen({ navigation }) {
  const { t } = useLocale();
  const isSignedIn = useIsSignedIn();
  const { position, status } = usePosition();
  const { searchText, setSearchText, searchQuery } = useSearchText();
  const [chipFilters, setChipFilters] = useState({});
  const [showsMap, setShowsMap] = useState(false);
  const filters = { ...chipFilters, query: searchQuery };
  const query = useStoreList({ position, filters, enabled: status !== 'loading' });
  const cartClearance = useCart().business ? CART_BAR_CLEARANCE : 0;

  function clearFilters() {
    setSearchText('');
    setChipFilters({});
  }

  const emptyState = Object.values(filters).some(Boolean)
    ? {
        illustration: 'magnifying-glass-tilted-left',
        title: t('stores.noMatchesTitle'),
        message: t('stores.noMatchesMessage'),
        action: { label: t('stores.clearFilters'), onPress: clearFilters },
      }
    : {
        illustration: 'convenience-store',
        title: t('stores.emptyTitle'),
        message: t('stores.emptyMessage'),
        action: {
          label: t('stores.registerStore'),
          onPress: () => navigation.navigate('MyBusinesses'),
        },
      };

  return (
    <Screen
      title={t('stores.title')}
      headerActions={
        <HeaderButton
          icon={showsMap ? 'list-outline' : 'map-outline'}
          label={t(showsMap ? 'stores.showList' : 'stores.showMap')}
          onPress={() => setShowsMap(!showsMap)}
        />
      }
      headerContent={
        <SearchField
          background="surface"
          placeholder={t('stores.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      {isSignedIn && <ActiveOrderBanner />}
      <LocationNotice
        isBanner
        tone="primary"
        permissionMessage={t('stores.locationPrompt')}
        unavailableMessage={t('stores.locationUnavailable')}
      />
      <StoreFilterBar filters={chipFilters} onChange={setChipFilters} />
      {showsMap && query.data?.length > 0 ? (
        <StoreMap query={query} bottomOffset={cartClearance} />
      ) : (
        <PagedList
          query={query}
          skeleton={<StoreListSkeleton />}
          errorTitle={t('stores.errorTitle')}
          emptyState={emptyState}
          extraBottomPadding={cartClearance}
          keyboardDismissMode="on-drag"
          renderItem={({ item, index }) => (
            <Column gap="md">
              <StoreCard business={item} />
              {index === AD_INDEX && <AdBanner placement="stores" />}
            </Column>
          )}
        />
      )}
      <CartBar />
    </Screen>
  );
}
