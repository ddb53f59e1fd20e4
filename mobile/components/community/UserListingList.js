import { useLocale } from '../../hooks/useLocale.js';
import { useUserListings } from '../../services/listingService.js';
import ListingList from './ListingList.js';

/** A user's listings, or those with one `status`. */
export default function UserListingList({ userId, status, emptyState }) {
  const { t } = useLocale();
  return (
    <ListingList
      query={useUserListings(userId, status)}
      emptyState={{
        illustration: 'memo',
        title: t('listings.emptyTitle'),
        message: t('listings.profileEmptyMessage'),
        ...emptyState,
      }}
    />
  );
}
