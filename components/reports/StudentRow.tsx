import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScoreTag } from '@/components/ui/ScoreTag';
import type { Schemas } from '@/lib/api/types';
import { formatRelativeTime } from '@/lib/format/dates';
import { formatPercentage } from '@/lib/format/numbers';

interface StudentRowProps {
  courseId: string;
  student: Schemas['CourseStudent'];
}

export const StudentRow = memo(function StudentRow({
  courseId,
  student,
}: StudentRowProps): ReactNode {
  const { t, i18n } = useLingui();
  const name = student.displayName ?? t`Student`;
  const completion = formatPercentage(student.completionPercentage);
  const average = formatPercentage(student.averagePercentage);
  const lastActive = student.lastActiveAt
    ? formatRelativeTime(i18n, student.lastActiveAt)
    : t`Not started`;

  return (
    <Pressable
      role="button"
      aria-label={t`${name}, completion ${completion}, average ${average}, ${lastActive}`}
      onPress={() => router.navigate(`/teacher/courses/${courseId}/students/${student.id}`)}
      className="flex-row items-center gap-3 py-3 active:opacity-60"
    >
      <Avatar name={student.displayName} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText weight="semibold" numberOfLines={1} className="max-w-full">
            {name}
          </AppText>
          <AppText variant="small" color="textMuted">
            {lastActive}
          </AppText>
        </View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <ProgressBar percentage={student.completionPercentage} />
          </View>
          <View className="min-w-9 items-end">
            <AppText variant="small" color="textMuted">
              {completion}
            </AppText>
          </View>
        </View>
      </View>
      <ScoreTag percentage={student.averagePercentage} />
    </Pressable>
  );
});
