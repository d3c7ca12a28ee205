import { AppState } from 'react-native';
import type { Schemas } from '../api/types';
import { getDeviceServices } from '../device/services';
import { i18n } from '../i18n';
import { sessionStore } from '../session/store';
import { enqueueBanner, removeBanners } from './banners';
import { updateChannels } from './channels';
import { createTapData } from './links';
import { describeAlert } from './text';
import type { Alert, Notification } from './types';

const MAX_SINGLE_ALERTS = 3;
const SUMMARY_ID = 'summary';

/** One alert for each unmuted notification, oldest first, or one summary of more than three. */
export function createAlerts(newNotifications: Notification[], unreadCount: number): Alert[] {
  const notifications = newNotifications.filter(({ isMuted }) => !isMuted);
  if (notifications.length > MAX_SINGLE_ALERTS) {
    return [{ kind: 'summary', id: SUMMARY_ID, notifications, unreadCount }];
  }
  return notifications
    .reverse()
    .map((notification) => ({ kind: 'single', id: notification.id, notification }));
}

function isSignedIn(userId: string): boolean {
  return sessionStore.getState().user?.id === userId;
}

function getChannelId(alert: Alert): string {
  if (alert.kind === 'single') return alert.notification.type;
  const hasReply = alert.notifications.some(({ type }) => type === 'chat_reply');
  return hasReply ? 'chat_reply' : 'new_lecture';
}

/** Shows a banner while the app is in the foreground, and a system notification otherwise. */
export async function presentAlert(userId: string, alert: Alert): Promise<void> {
  if (AppState.currentState === 'active') {
    if (isSignedIn(userId)) enqueueBanner(alert);
    return;
  }
  const { notifications } = getDeviceServices();
  if ((await notifications.getPermission()) !== 'granted') return;
  await updateChannels();
  if (!isSignedIn(userId)) return;
  await notifications.present({
    id: alert.id,
    channelId: getChannelId(alert),
    data: createTapData(userId, alert),
    ...describeAlert(i18n, alert),
  });
  // A sign-out during the call above may have emptied the tray before this notification was in it.
  if (!isSignedIn(userId)) await notifications.dismiss(alert.id);
}

/** Removes the alerts of notifications that were read or deleted, and sets the icon's badge. */
export async function reconcileAlerts(
  userId: string,
  { items, unreadCount }: Schemas['UnreadNotifications'],
): Promise<void> {
  const unreadIds = new Set(items.map(({ id }) => id));
  const isObsolete = (id: string): boolean =>
    id === SUMMARY_ID ? unreadCount === 0 : !unreadIds.has(id);
  removeBanners(({ id }) => isObsolete(id));

  const { notifications } = getDeviceServices();
  const obsoleteIds = (await notifications.getPresentedIds()).filter(isObsolete);
  await Promise.all(obsoleteIds.map((id) => notifications.dismiss(id)));
  if (isSignedIn(userId)) await notifications.setBadgeCount(unreadCount);
}

// Not in a component: the server can end the session while only the background task runs.
sessionStore.subscribe((session, previousSession) => {
  if (!previousSession.user || previousSession.user.id === session.user?.id) return;
  removeBanners(() => true);
  const { notifications } = getDeviceServices();
  void Promise.allSettled([notifications.dismissAll(), notifications.setBadgeCount(0)]);
});
