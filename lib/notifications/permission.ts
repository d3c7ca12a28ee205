import { create } from 'zustand';
import type { NotificationPermission } from '../device/notifications';
import { getDeviceServices } from '../device/services';
import { getStorageUserId } from '../session/store';
import { Collection } from '../storage/collection';
import { updateChannels } from './channels';

const OFFERED_KEY = 'wasOffered';

const permissionOffers = new Collection<boolean>('notification-permission');

export const permissionSheetStore = create<{ isVisible: boolean }>()(() => ({ isVisible: false }));

/** Shows the explanatory sheet, once for each user, if the system can still ask. */
export async function offerNotificationPermission(): Promise<void> {
  const userId = getStorageUserId();
  if (await permissionOffers.get(userId, OFFERED_KEY)) return;
  if ((await getDeviceServices().notifications.getPermission()) !== 'requestable') return;
  await permissionOffers.put(userId, OFFERED_KEY, true);
  permissionSheetStore.setState({ isVisible: true });
}

export async function requestNotificationPermission(): Promise<NotificationPermission> {
  // Android 13 shows no prompt until a channel exists.
  await updateChannels();
  return getDeviceServices().notifications.requestPermission();
}
