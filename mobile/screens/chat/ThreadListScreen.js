import { useNavigation } from '@react-navigation/native';
import ThreadRow from '../../components/chat/ThreadRow.js';
import ListSkeleton from '../../components/ui/ListSkeleton.js';
import PagedList from '../../components/ui/PagedList.js';
import Screen from '../../components/ui/Screen.js';
import SignInGate from '../../components/ui/SignInGate.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { useThreads } from '../../services/threadService.js';

function ThreadList() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const now = useNow();
  return (
    <PagedList
      query={useThreads()}
      layout="rows"
      renderItem={({ item }) => <ThreadRow thread={item} now={now} />}
      skeleton={<ListSkeleton thumbnailSize={52} thumbnailRadius="pill" />}
      errorTitle={t('chat.errorTitle')}
      emptyState={{
        illustration: 'speech-balloon',
        title: t('chat.emptyTitle'),
        message: t('chat.emptyMessage'),
        action: {
          label: t('chat.browseCommunity'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Community' }),
        },
      }}
    />
  );
}

export default function ThreadListScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('chat.title')} background="surface">
      <SignInGate reason={t('chat.signInReason')} illustration="speech-balloon">
        <ThreadList />
      </SignInGate>
    </Screen>
  );
}
