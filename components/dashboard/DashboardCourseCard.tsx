import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CourseCover } from '@/components/courses/CourseCover';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import type { Schemas } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/bidi';
import { formatLectureCount, formatStudentCount } from '@/lib/format/counts';

export function DashboardCourseCard({ course }: { course: Schemas['DashboardCourse'] }): ReactNode {
  const { t, i18n } = useLingui();
  const publishedLabel = t({ message: 'Published', context: 'course' });
  return (
    <Card
      className="flex-row items-center gap-3 p-2.5"
      onPress={() => router.navigate(`/teacher/courses/${course.id}`)}
    >
      <CourseCover course={course} className="h-16 w-16 rounded-control" iconSize={28} />
      <View className="flex-1">
        <AppText weight="semibold" numberOfLines={2}>
          {course.title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {joinDetails(i18n, [
            formatLectureCount(i18n, course.lectureCount),
            course.studentCount > 0 && formatStudentCount(i18n, course.studentCount),
          ])}
        </AppText>
      </View>
      {course.published ? (
        <Tag label={publishedLabel} tone="success" />
      ) : (
        <Tag label={t`Draft`} tone="neutral" />
      )}
    </Card>
  );
}
