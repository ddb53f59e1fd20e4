import { LISTING_STATUSES } from '@majung/common/content/listingSections.js';
import { useState } from 'react';
import UserListingList from '../../components/community/UserListingList.js';
import HeaderButton from '../../components/ui/HeaderButton.js';
import Screen from '../../components/ui/Screen.js';
import SignInGate from '../../components/ui/SignInGate.js';
import UnderlineTabs from '../../components/ui/UnderlineTabs.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useAccountId } from '../../state/storeHooks.js';

export default function MyListingsScreen({ navigation }) {
  const { t } = useLocale();
  const accountId = useAccountId();
  const [status, setStatus] = useState('active');
  const tabs = LISTING_STATUSES.map((value) => ({ value, label: t(`myListings.tabs.${value}`) }));
  const composeAction = {
    icon: 'add',
    label: t('listingForm.newTitle'),
    onPress: () => navigation.navigate('ListingForm'),
  };

  return (
    <Screen
      title={t('myListings.title')}
      background="surface"
      headerActions={<HeaderButton {...composeAction} />}
    >
      <SignInGate reason={t('listings.guestReasons.myListings')} illustration="memo">
        <UnderlineTabs tabs={tabs} value={status} onChange={setStatus} />
        <UserListingList
          key={status}
          userId={accountId}
          status={status}
          emptyState={{
            message: t(`myListings.emptyMessages.${status}`),
            action: status === 'active' && composeAction,
          }}
        />
      </SignInGate>
    </Screen>
  );
}
