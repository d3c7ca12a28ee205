import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { SignInPrompt } from '@/components/ui/SignInPrompt';
import { useUser } from '@/hooks/app/useUser';
import { goBack } from '@/lib/navigation';

/** A guest or a teacher can reach a notification screen only by a link. This tells them why not. */
export function StudentGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLingui();
  const user = useUser();

  if (!user) {
    return (
      <SignInPrompt
        icon="notifications-outline"
        title={t`Sign in to get notifications`}
        message={t`We'll tell you when your teacher publishes a lecture or answers your question.`}
      />
    );
  }
  if (user.role === 'teacher') {
    return (
      <EmptyState
        icon="notifications-outline"
        title={t`Notifications are for students`}
        message={t`Your students' messages are in Chats.`}
        action={{ label: t`Go back`, onPress: goBack }}
      />
    );
  }
  return children;
}
