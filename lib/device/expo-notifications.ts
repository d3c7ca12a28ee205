import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationPermission, SystemNotifications } from './notifications';

// Without a handler, a notification is dropped if the app reaches the foreground before it shows,
// or while iOS reports the app as inactive. A remote push is hidden: the socket alerts instead.
Notifications.setNotificationHandler({
  async handleNotification({ request: { trigger } }) {
    const isLocal = !(trigger && 'type' in trigger && trigger.type === 'push');
    return {
      shouldShowBanner: isLocal,
      shouldShowList: isLocal,
      shouldPlaySound: isLocal,
      shouldSetBadge: false,
    };
  },
});

// Android 13 reports the status `denied` before the first prompt too, so `canAskAgain` decides.
// It reports `granted: true` with that status when notifications are switched off in its settings.
function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && !granted ? 'requestable' : 'denied';
}

export const expoNotifications: SystemNotifications = {
  getPermission: () => Notifications.getPermissionsAsync().then(convertPermission),
  requestPermission: () => Notifications.requestPermissionsAsync().then(convertPermission),

  async setChannels(channels) {
    if (Platform.OS !== 'android') return;
    const importance = Notifications.AndroidImportance.HIGH;
    for (const { id, name } of channels) {
      await Notifications.setNotificationChannelAsync(id, { name, importance });
    }
  },

  async present({ id, channelId, ...content }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { ...content, sound: true },
      // A trigger with only a channel fires at once, on iOS too.
      trigger: { channelId },
    });
  },

  async getPresentedIds() {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    return notifications.map(({ request }) => request.identifier);
  },

  dismiss: Notifications.dismissNotificationAsync,
  dismissAll: Notifications.dismissAllNotificationsAsync,

  async setBadgeCount(count) {
    await Notifications.setBadgeCountAsync(count);
  },

  getLastTapData: () =>
    Notifications.getLastNotificationResponse()?.notification.request.content.data,
  clearLastTap: Notifications.clearLastNotificationResponse,

  subscribeToTaps(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  },
};
