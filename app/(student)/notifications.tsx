import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { MarkAllReadButton } from '@/components/notifications/MarkAllReadButton';
import { NotificationList } from '@/components/notifications/NotificationList';
import { StudentGate } from '@/components/notifications/StudentGate';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function NotificationsScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen
      header={
        <ScreenHeader title={t`Notifications`}>
          <MarkAllReadButton />
        </ScreenHeader>
      }
    >
      <StudentGate>
        <NotificationList />
      </StudentGate>
    </Screen>
  );
}
