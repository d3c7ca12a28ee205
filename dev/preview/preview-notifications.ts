import type { NotificationPermission, SystemNotifications } from '@/lib/device/notifications';

const PERMISSION_KEY = 'notificationPermission';

const presentedIds = new Set<string>();

/** Grants the permission when asked, and logs each notification instead of showing it. */
export const previewNotifications: SystemNotifications = {
  getPermission: async () =>
    (localStorage.getItem(PERMISSION_KEY) ?? 'requestable') as NotificationPermission,
  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },
  setChannels: async () => {},
  async present({ id, title, body }) {
    presentedIds.add(id);
    console.info(`System notification: ${title}: ${body}`);
  },
  getPresentedIds: async () => [...presentedIds],
  dismiss: async (id) => void presentedIds.delete(id),
  dismissAll: async () => presentedIds.clear(),
  setBadgeCount: async () => {},
  getLastTapData: () => undefined,
  clearLastTap: () => {},
  subscribeToTaps: () => () => {},
};
