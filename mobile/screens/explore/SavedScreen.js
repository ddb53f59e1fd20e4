import { useState } from 'react';
import FavoriteListingList from '../../components/community/FavoriteListingList.js';
import SavedPostGrid from '../../components/explore/SavedPostGrid.js';
import Screen from '../../components/ui/Screen.js';
import SignInGate from '../../components/ui/SignInGate.js';
import UnderlineTabs from '../../components/ui/UnderlineTabs.js';
import { useLocale } from '../../hooks/useLocale.js';

export default function SavedScreen() {
  const { t } = useLocale();
  const [selectedTab, setSelectedTab] = useState('posts');
  const tabs = ['posts', 'listings'].map((value) => ({ value, label: t(`profile.${value}`) }));
  return (
    <Screen title={t('savedPosts.title')}>
      <SignInGate reason={t('post.guestReasons.save')} illustration="bookmark">
        <UnderlineTabs tabs={tabs} value={selectedTab} onChange={setSelectedTab} />
        {selectedTab === 'posts' ? <SavedPostGrid /> : <FavoriteListingList />}
      </SignInGate>
    </Screen>
  );
}
