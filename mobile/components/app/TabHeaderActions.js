import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useUnreadCounts } from '../../services/notificationService.js';
import HeaderButton from '../ui/HeaderButton.js';
import CreateMenuButton from './CreateMenuButton.js';

function UnreadButton({ icon, name, count, routeName }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <HeaderButton
      icon={icon}
      label={count > 0 ? t('chat.unreadLabel', { name, count }) : name}
      badgeCount={count}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}

export default function TabHeaderActions() {
  const { t } = useLocale();
  const { notificationCount, threadCount } = useUnreadCounts();
  return (
    <>
      <UnreadButton
        icon="notifications-outline"
        name={t('inbox.title')}
        count={notificationCount}
        routeName="Inbox"
      />
      <CreateMenuButton />
      <UnreadButton
        icon="chatbubble-outline"
        name={t('chat.title')}
        count={threadCount}
        routeName="Chats"
      />
    </>
  );
}
