import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressRing } from '@/components/ui/ProgressRing';
import type { Schemas } from '@/lib/api/types';
import { formatPercentage } from '@/lib/format/numbers';

interface CompletionSummaryProps {
  course: Schemas['CourseProgress'];
  onPress(): void;
}

/** A course's title and its share of completed lectures. */
export function CompletionSummary({ course, onPress }: CompletionSummaryProps): ReactNode {
  const { t } = useLingui();
  const { lectureCount, completedLectureCount, completionPercentage } = course;
  return (
    <ListRow
      title={course.title}
      subtitle={
        lectureCount === 0
          ? t`No lectures yet`
          : t`${plural(lectureCount, {
              one: `${completedLectureCount} of 1 lecture completed`,
              other: `${completedLectureCount} of ${lectureCount} lectures completed`,
            })}`
      }
      leading={
        <ProgressRing percentage={completionPercentage} size={56}>
          <AppText variant="caption" weight="bold" maxFontSizeMultiplier={1.1}>
            {formatPercentage(completionPercentage)}
          </AppText>
        </ProgressRing>
      }
      hasChevron
      onPress={onPress}
    />
  );
}
