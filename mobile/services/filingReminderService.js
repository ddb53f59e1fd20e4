import { useEffect } from 'react';
import { useDevice } from '../contexts/AppContext.js';
import { useLocale } from '../hooks/useLocale.js';
import { useNotificationPermission } from '../hooks/useNotificationPermission.js';
import { useStoreState } from '../state/storeHooks.js';
import { tripStore } from '../state/tripStore.js';

const REMINDER_ID = 'filingReminder';

export function useReminderCancellation(isCancelled) {
  const { notifications } = useDevice();
  useEffect(() => {
    if (isCancelled) notifications.cancelNotification(REMINDER_ID);
  }, [notifications, isCancelled]);
}

/** Keeps one local notification scheduled for the morning on which the filing window opens. */
export function useFilingReminder({ trip, template, summary, filingWindow }) {
  const { notifications } = useDevice();
  const { t, language } = useLocale();
  const isGranted = useNotificationPermission().permission === 'granted';
  const { isReminderEnabled } = useStoreState(tripStore);
  const isNeeded = isReminderEnabled && !summary?.isFilingComplete;
  const reminderTime = isNeeded ? filingWindow?.reminderAt?.getTime() : undefined;
  const formTitle = template?.title[language];

  useReminderCancellation(!reminderTime);
  useEffect(() => {
    if (!reminderTime || !isGranted) return;
    notifications.scheduleNotification({
      id: REMINDER_ID,
      channelId: 'reminders',
      title: formTitle,
      body: t('checklist.reminderBody'),
      link: `/entry/forms/${trip.destination}`,
      date: new Date(reminderTime),
    });
  }, [notifications, t, isGranted, reminderTime, formTitle, trip.destination]);
}
