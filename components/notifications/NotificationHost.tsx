import type { ReactNode } from 'react';
import { useCurrentBanner } from '@/hooks/notifications/useCurrentBanner';
import { useNotificationSync } from '@/hooks/notifications/useNotificationSync';
import { useSystemTaps } from '@/hooks/notifications/useSystemTaps';
import { NotificationBanner } from './NotificationBanner';
import { PermissionSheet } from './PermissionSheet';

/** Everything about notifications that outlives a screen. The root layout renders it once. */
export function NotificationHost(): ReactNode {
  useNotificationSync();
  useSystemTaps();
  const alert = useCurrentBanner();
  return (
    <>
      {alert && <NotificationBanner key={alert.id} alert={alert} />}
      <PermissionSheet />
    </>
  );
}
