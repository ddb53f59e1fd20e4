import AuthorActions from '../../components/community/AuthorActions.js';
import ListingDetails from '../../components/community/ListingDetails.js';
import ListingSkeleton from '../../components/community/ListingSkeleton.js';
import VisitorActions from '../../components/community/VisitorActions.js';
import HeaderMenuButton from '../../components/ui/HeaderMenuButton.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';
import { useIsOnline } from '../../hooks/useConnection.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import ListingMenuSheet from '../../modals/ListingMenuSheet.js';
import { useListing } from '../../services/listingService.js';
import { useAccountId } from '../../state/storeHooks.js';
import { getSectionText } from '../../utils/listingLabels.js';

export default function ListingScreen({ route }) {
  const { t } = useLocale();
  const now = useNow();
  const isOnline = useIsOnline();
  const menuSheet = useDisclosure();
  const query = useListing(route.params.id);
  const listing = query.error?.code === 'NOT_FOUND' ? undefined : query.data;
  const Actions = useAccountId() === listing?.authorId ? AuthorActions : VisitorActions;

  return (
    <Screen
      title={listing ? getSectionText(t, listing.type, 'name') : t('tabs.Community')}
      background="surface"
      headerActions={listing && <HeaderMenuButton onPress={menuSheet.open} />}
      footer={listing && <Actions listing={listing} now={now} disabled={!isOnline} />}
    >
      <QueryState
        query={query}
        skeleton={<ListingSkeleton />}
        errorTitle={t('listings.errorTitle')}
      >
        {() => <ListingDetails listing={listing} now={now} onRefresh={query.refetch} />}
      </QueryState>
      {listing && menuSheet.isOpen && (
        <ListingMenuSheet listing={listing} onClose={menuSheet.close} />
      )}
    </Screen>
  );
}
