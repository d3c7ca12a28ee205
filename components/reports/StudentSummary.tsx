import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScoreChart } from '@/components/progress/ScoreChart';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { Schemas } from '@/lib/api/types';
import { formatPercentage } from '@/lib/format/numbers';
import { AverageTiles } from './AverageTiles';

interface StudentSummaryProps {
  student: Schemas['CourseStudent'];
  points?: Schemas['ScorePoint'][];
}

export function StudentSummary({ student, points = [] }: StudentSummaryProps): ReactNode {
  const { t } = useLingui();
  const { completedLectureCount, lectureCount, completionPercentage } = student;
  return (
    <>
      <AverageTiles report={student} />
      <Card>
        <View className="flex-row items-center gap-3">
          <ProgressRing percentage={completionPercentage} size={60}>
            <AppText variant="caption" weight="bold" allowFontScaling={false}>
              {formatPercentage(completionPercentage)}
            </AppText>
          </ProgressRing>
          <View className="flex-1">
            <AppText variant="label">{t`Lectures completed`}</AppText>
            <AppText
              variant="caption"
              color="textMuted"
            >{t`${completedLectureCount} of ${lectureCount}`}</AppText>
          </View>
        </View>
        <ScoreChart points={points} />
      </Card>
      {student.attemptCount > 0 && <SectionTitle title={t`Attempts`} />}
    </>
  );
}
