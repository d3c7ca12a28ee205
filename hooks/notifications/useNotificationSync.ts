import { useLingui } from '@lingui/react/macro';
import { useEffect } from 'react';
import { useSocketEvent } from '@/hooks/app/useSocketEvent';
import { refreshNotifications } from '@/lib/notifications/cache';
import { updateChannels } from '@/lib/notifications/channels';
import { useIsStudent } from './useIsStudent';
import { useNotificationPages } from './useNotificationPages';
import { useUnreadCount } from './useUnreadCount';

/** Keeps the count, the lists and the alerts current while the app runs. */
export function useNotificationSync(): void {
  const { i18n } = useLingui();
  const isStudent = useIsStudent();
  const unreadCount = useUnreadCount();
  // Loaded before the list is opened, so that what the bell counts is readable offline.
  useNotificationPages('all', isStudent && unreadCount > 0);

  // An event only says that something changed, so one that is lost or repeated does no harm.
  useSocketEvent('connect', refreshNotifications);
  useSocketEvent('notification:new', refreshNotifications);
  useSocketEvent('notification:read', refreshNotifications);
  useSocketEvent('notification:deleted', refreshNotifications);

  useEffect(() => {
    if (isStudent) void updateChannels();
  }, [isStudent, i18n.locale]);
}
