import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { NotificationSettings } from '@/components/notifications/NotificationSettings';
import { StudentGate } from '@/components/notifications/StudentGate';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function NotificationSettingsScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen header={<ScreenHeader title={t`Notification settings`} />}>
      <StudentGate>
        <NotificationSettings />
      </StudentGate>
    </Screen>
  );
}
