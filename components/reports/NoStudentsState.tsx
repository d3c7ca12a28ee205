import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoStudentsState({ courseId }: { courseId: string }): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon="people-outline"
      title={t`No students yet`}
      message={t`A student appears here after redeeming one of this course's codes.`}
      action={{
        label: t`Subscription codes`,
        onPress: () => router.navigate(`/teacher/courses/${courseId}/codes`),
      }}
    />
  );
}
