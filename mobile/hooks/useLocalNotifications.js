import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppRuntime, useDevice } from '../contexts/AppContext.js';
import { useAccountId } from '../state/storeHooks.js';
import { getMessagePreview, getUserName } from '../utils/chatLabels.js';
import { describeNotification, getThreadNotificationId } from '../utils/notificationContent.js';
import { useLocale } from './useLocale.js';
import { useSocketEvent } from './useSocketEvent.js';

/** Raises a notification for each new inbox entry, and for a message that is not on screen. */
export function useLocalNotifications() {
  const { application, notifications } = useDevice();
  const locale = useLocale();
  const navigation = useNavigation();
  const accountId = useAccountId();
  const { sessionStore } = useAppRuntime();

  // A shown notification quotes a message, which the phone's next user must not read.
  useEffect(
    () =>
      sessionStore.subscribe((session, previousSession) => {
        if (previousSession.account && !session.account) notifications.dismissAllNotifications();
      }),
    [sessionStore, notifications],
  );

  async function showNotification(notification) {
    if ((await notifications.getPermission()) !== 'granted') return;
    await notifications.scheduleNotification(notification);
  }

  function isConversationVisible(threadId) {
    const { name, params } = navigation.getCurrentRoute();
    return application.isInForeground() && name === 'Conversation' && params.id === threadId;
  }

  useSocketEvent('message.new', (message) => {
    if (message.senderId === accountId || isConversationVisible(message.threadId)) return;
    showNotification({
      id: getThreadNotificationId(message.threadId),
      channelId: 'messages',
      title: getUserName(locale.t, message.sender),
      body: getMessagePreview(locale.t, message),
      link: `/threads/${message.threadId}`,
    });
  });

  useSocketEvent('notification.new', (notification) => {
    const { title, body, channelId } = describeNotification(locale, notification);
    const link = notification.link ?? '/inbox';
    showNotification({ id: notification.id, channelId, title, body, link });
  });
}
