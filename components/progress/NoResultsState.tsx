import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';

/** Leads to the student's course, or to the catalogue when they have none. */
export function NoResultsState({ courseId }: { courseId: string | undefined }): ReactNode {
  const { t } = useLingui();
  const nextStep = courseId
    ? {
        message: t`Finish your first quiz to see your scores here.`,
        action: {
          label: t`Open the course`,
          onPress: () => router.navigate(`/courses/${courseId}`),
        },
      }
    : {
        message: t`Join a course and finish your first quiz to see your scores here.`,
        action: { label: t`Browse courses`, onPress: () => router.navigate('/') },
      };
  return <EmptyState icon="stats-chart-outline" title={t`No results yet`} {...nextStep} />;
}
