import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useFavoriteListings } from '../../services/listingService.js';
import ListingList from './ListingList.js';

export default function FavoriteListingList() {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <ListingList
      query={useFavoriteListings()}
      emptyState={{
        illustration: 'red-heart',
        title: t('listings.favoritesEmptyTitle'),
        message: t('listings.favoritesEmptyMessage'),
        action: {
          label: t('listings.browse'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Community' }),
        },
      }}
    />
  );
}
