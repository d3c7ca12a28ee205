import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Schemas } from '@/lib/api/types';
import { describeLock } from '@/lib/courses/access';
import { openRedeem } from '@/lib/navigation';

interface LockedStateProps {
  access: Schemas['CourseAccess'];
  courseId?: string;
}

/** Says why the course is locked, and leads to Redeem Code, which returns to this screen. */
export function LockedState({ access, courseId }: LockedStateProps): ReactNode {
  const { i18n } = useLingui();
  const { title, message, actionLabel } = describeLock(i18n, access);
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={title}
      message={message}
      action={{
        label: actionLabel,
        icon: 'ticket-outline',
        onPress: () => openRedeem({ courseId }),
      }}
    />
  );
}
