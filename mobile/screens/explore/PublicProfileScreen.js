import { useState } from 'react';
import UserListingList from '../../components/community/UserListingList.js';
import PublicProfileHeader from '../../components/explore/PublicProfileHeader.js';
import PublicProfileSkeleton from '../../components/explore/PublicProfileSkeleton.js';
import UserPostGrid from '../../components/explore/UserPostGrid.js';
import HeaderMenuButton from '../../components/ui/HeaderMenuButton.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';
import UnderlineTabs from '../../components/ui/UnderlineTabs.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import ContentMenuSheet from '../../modals/ContentMenuSheet.js';
import { usePublicProfile } from '../../services/postService.js';
import { useAccountId } from '../../state/storeHooks.js';

/** Each component takes `userId`, and shows the age of its own cached list. */
const COMPONENT_BY_TAB = { posts: UserPostGrid, listings: UserListingList };

export default function PublicProfileScreen({ navigation, route }) {
  const { id } = route.params;
  const { t } = useLocale();
  const query = usePublicProfile(id);
  const isOwn = useAccountId() === id;
  const menuSheet = useDisclosure();
  const [chosenTab, setChosenTab] = useState(route.params.tab === 'listings' ? 'listings' : null);
  const hasOnlyListings = query.data?.postCount === 0 && query.data.listingCount > 0;
  const selectedTab = chosenTab ?? (hasOnlyListings ? 'listings' : 'posts');
  const hasMenu = query.data && query.error?.code !== 'NOT_FOUND' && !isOwn;
  const tabs = Object.keys(COMPONENT_BY_TAB).map((value) => ({
    value,
    label: t(`profile.${value}`),
  }));
  const TabContent = COMPONENT_BY_TAB[selectedTab];

  return (
    <Screen
      title={t('profile.title')}
      headerActions={hasMenu && <HeaderMenuButton onPress={menuSheet.open} />}
    >
      <QueryState
        query={query}
        showsCacheAge={false}
        skeleton={<PublicProfileSkeleton />}
        errorTitle={t('profile.errorTitle')}
      >
        {(profile) => (
          <>
            <PublicProfileHeader profile={profile} isOwn={isOwn} />
            <UnderlineTabs tabs={tabs} value={selectedTab} onChange={setChosenTab} />
            <TabContent userId={id} />
            {menuSheet.isOpen && (
              <ContentMenuSheet
                targetType="user"
                targetId={id}
                author={profile}
                onBlocked={navigation.goBack}
                onClose={menuSheet.close}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
