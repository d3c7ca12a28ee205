import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { usePermission } from '@/hooks/notifications/usePermission';

/** The row in a student's Settings that leads to the notification settings. */
export function NotificationSettingsRow(): ReactNode {
  const { t } = useLingui();
  const permission = usePermission();
  const isOff = permission !== undefined && permission !== 'granted';

  return (
    <ListRow
      title={t`Notifications`}
      subtitle={isOff ? t`Off on this phone. Tap to turn them on.` : t`New lectures and replies`}
      leading={
        <IconCircle
          icon={isOff ? 'notifications-off-outline' : 'notifications-outline'}
          tone={isOff ? 'warning' : 'accent'}
          size={40}
        />
      }
      hasChevron
      onPress={() => router.navigate('/notification-settings')}
    />
  );
}
