import { useEffect } from 'react';
import { useDevice } from '../contexts/AppContext.js';
import { useLinkOpener } from './useLinkOpener.js';
import { useLocale } from './useLocale.js';

/** Names the notification channels in the app's language, and opens a tapped notification's link. */
export function useNotificationSetup() {
  const { notifications } = useDevice();
  const { t } = useLocale();
  const openLink = useLinkOpener();

  useEffect(() => {
    notifications.registerChannels(t('notificationChannels', { returnObjects: true }));
  }, [notifications, t]);

  useEffect(() => notifications.subscribeToTaps(openLink), [notifications, openLink]);
}
