import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import NotificationCard from '../../components/chat/NotificationCard.js';
import CardListSkeleton from '../../components/ui/CardListSkeleton.js';
import Column from '../../components/ui/Column.js';
import HeaderButton from '../../components/ui/HeaderButton.js';
import PagedList from '../../components/ui/PagedList.js';
import Screen from '../../components/ui/Screen.js';
import SectionHeader from '../../components/ui/SectionHeader.js';
import SignInGate from '../../components/ui/SignInGate.js';
import { useIsInForeground } from '../../hooks/useIsInForeground.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { useInboxReadMarker, useInboxEntries } from '../../services/notificationService.js';
import { useIsSignedIn } from '../../state/storeHooks.js';

function NotificationList() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const now = useNow();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const query = useInboxEntries();
  const { mutate: markRead } = useInboxReadMarker();
  const unreadEntries = query.data?.filter(({ isRead }) => !isRead) ?? [];
  const newestUnreadNumber = unreadEntries[0]?.sequenceNumber;
  const oldestUnreadNumber = unreadEntries.at(-1)?.sequenceNumber;

  // Entries are marked as read at once, and stay highlighted for the rest of this visit.
  const [oldestNewNumber, setOldestNewNumber] = useState(Infinity);
  if (oldestUnreadNumber < oldestNewNumber) setOldestNewNumber(oldestUnreadNumber);

  useEffect(() => {
    if (isFocused && isInForeground && newestUnreadNumber) markRead(newestUnreadNumber);
  }, [isFocused, isInForeground, newestUnreadNumber, markRead]);

  const isNew = ({ sequenceNumber }) => sequenceNumber >= oldestNewNumber;
  const newEntryCount = query.data?.filter(isNew).length;
  const renderEntry = ({ item, index }) => (
    <Column gap="md">
      {newEntryCount > 0 && [0, newEntryCount].includes(index) && (
        <SectionHeader title={t(isNew(item) ? 'inbox.newHeading' : 'inbox.earlierHeading')} />
      )}
      <NotificationCard notification={item} isNew={isNew(item)} now={now} />
    </Column>
  );

  return (
    <PagedList
      query={query}
      renderItem={renderEntry}
      skeleton={<CardListSkeleton thumbnailSize={44} thumbnailRadius="pill" />}
      errorTitle={t('inbox.errorTitle')}
      emptyState={{
        illustration: 'bell',
        title: t('inbox.emptyTitle'),
        message: t('inbox.emptyMessage'),
        action: {
          label: t('inbox.browseExplore'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
        },
      }}
    />
  );
}

export default function InboxScreen({ navigation }) {
  const { t } = useLocale();
  const isSignedIn = useIsSignedIn();
  return (
    <Screen
      title={t('inbox.title')}
      headerActions={
        isSignedIn && (
          <HeaderButton
            icon="settings-outline"
            size={24}
            label={t('inbox.settings')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        )
      }
    >
      <SignInGate reason={t('inbox.signInReason')} illustration="bell">
        <NotificationList />
      </SignInGate>
    </Screen>
  );
}
