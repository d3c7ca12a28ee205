import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { ProgressOverview } from '@/components/progress/ProgressOverview';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SignInPrompt } from '@/components/ui/SignInPrompt';
import { useUser } from '@/hooks/app/useUser';

export default function ProgressScreen(): ReactNode {
  const { t } = useLingui();
  const user = useUser();
  return (
    <Screen
      isTab
      header={
        <ScreenHeader title={t`My Progress`} navigation="none">
          {user && <NotificationBell />}
        </ScreenHeader>
      }
    >
      {user ? (
        <ProgressOverview key={user.id} />
      ) : (
        <SignInPrompt
          icon="stats-chart-outline"
          title={t`Follow your progress`}
          message={t`Sign in to keep your quiz results and see how your scores improve.`}
        />
      )}
    </Screen>
  );
}
