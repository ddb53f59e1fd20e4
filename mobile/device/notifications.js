import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPermissionMethods } from './permissionStatus.js';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifications = {
  ...createPermissionMethods(
    Notifications.getPermissionsAsync,
    Notifications.requestPermissionsAsync,
  ),

  /** Creates or renames Android's channels. Android 13 shows no permission prompt without one. */
  async registerChannels(nameByChannelId) {
    if (Platform.OS !== 'android') return;
    for (const [channelId, name] of Object.entries(nameByChannelId)) {
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(channelId, { name, importance });
    }
  },

  /** Shows a notification at `date`, or now. It replaces an earlier one with the same `id`. */
  async scheduleNotification({ id, channelId, title, body, link, date }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { link }, sound: true },
      trigger: date
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId }
        : { channelId },
    });
  },

  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

  /** Removes a notification that is already shown. */
  dismissNotification: (id) => Notifications.dismissNotificationAsync(id),

  dismissAllNotifications: () => Notifications.dismissAllNotificationsAsync(),

  /** Calls `listener` with the `link` of each tapped notification, also one that launched the app. */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      const link = response.notification.request.content.data?.link;
      if (link) listener(link);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
