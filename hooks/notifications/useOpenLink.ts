import { router } from 'expo-router';
import type { NotificationLink } from '@/lib/notifications/links';
import { useMarkRead } from './useMarkRead';

/** Returns the handler for a tap in the list, on a banner or in the system's tray. */
export function useOpenLink(): (link: NotificationLink) => void {
  const { mutate: markRead } = useMarkRead();
  return ({ path, notificationId }) => {
    // Unlike push, navigate opens no second copy of the current screen after a double tap.
    router.navigate(path);
    // A target that is gone or locked would never mark its notification read.
    if (notificationId) markRead({ ids: [notificationId] });
  };
}
