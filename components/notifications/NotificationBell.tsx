import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useIsStudent } from '@/hooks/notifications/useIsStudent';
import { useUnreadCount } from '@/hooks/notifications/useUnreadCount';

/** The header button with the live unread count. It renders nothing for a guest or a teacher. */
export function NotificationBell(): ReactNode {
  const { t } = useLingui();
  const isStudent = useIsStudent();
  const unreadCount = useUnreadCount();

  if (!isStudent) return null;
  return (
    <IconButton
      icon="notifications-outline"
      label={t`Notifications`}
      badgeCount={unreadCount}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
