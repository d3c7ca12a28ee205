import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/hooks/app/useUser';
import { goBack } from '@/lib/navigation';

/** Replaces a teacher's screen for anyone else who reaches it by a link. */
export function TeacherGuard({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLingui();
  if (useUser()?.role === 'teacher') return children;
  return (
    <Screen>
      <EmptyState
        icon="lock-closed-outline"
        title={t`Only approved teachers can do this.`}
        action={{ label: t`Go back`, onPress: goBack }}
      />
    </Screen>
  );
}
