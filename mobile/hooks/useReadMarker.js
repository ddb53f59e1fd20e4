import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevice } from '../contexts/AppContext.js';
import { useFrameSender } from '../services/socketService.js';
import { useAccountId } from '../state/storeHooks.js';
import { getThreadNotificationId } from '../utils/notificationContent.js';
import { useIsInForeground } from './useIsInForeground.js';

/** Marks the received `messages` of `thread` as read while the user can see them. */
export function useReadMarker(thread, messages) {
  const { notifications } = useDevice();
  const accountId = useAccountId();
  const sendFrame = useFrameSender();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const sequenceNumber = messages.findLast(
    ({ senderId }) => senderId !== accountId,
  )?.sequenceNumber;
  const shouldMark = isFocused && isInForeground && sequenceNumber > thread.readSequenceNumber;

  useEffect(() => {
    if (!shouldMark) return;
    sendFrame?.('thread.read', { threadId: thread.id, sequenceNumber });
    notifications.dismissNotification(getThreadNotificationId(thread.id));
  }, [shouldMark, sendFrame, notifications, thread.id, sequenceNumber]);
}
