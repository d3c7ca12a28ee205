import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { CourseCover } from '@/components/courses/CourseCover';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useEnrolledCourses } from '@/hooks/courses/useOwnCourses';
import type { Schemas } from '@/lib/api/types';
import { describeLock } from '@/lib/courses/access';
import { formatCompletion } from '@/lib/courses/counts';

/** The student's own courses, followed by the title of the catalogue that they set apart. */
export function EnrolledCourses(): ReactNode {
  const { t } = useLingui();
  const courses = useEnrolledCourses();
  if (courses.length === 0) return null;
  return (
    <>
      <SectionTitle title={t`My courses`} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4 grow-0"
        contentContainerClassName="grow gap-3 px-4"
      >
        {courses.map((course) => (
          <EnrolledCourseCard key={course.id} course={course} />
        ))}
      </ScrollView>
      <SectionTitle title={t`Explore courses`} />
    </>
  );
}

function EnrolledCourseCard({ course }: { course: Schemas['EnrolledCourse'] }): ReactNode {
  const { t, i18n } = useLingui();
  const isLocked = course.access === 'device_not_bound';

  function describeStatus(): string {
    if (isLocked) return describeLock(i18n, course.access).title;
    if (course.lectureCount === 0) return t`No lectures yet`;
    return formatCompletion(i18n, course.completedLectureCount, course.lectureCount);
  }

  return (
    <Card
      onPress={() => router.navigate(`/courses/${course.id}`)}
      className="w-64 grow flex-row items-center gap-3 p-2.5 pe-4"
    >
      <CourseCover course={course} iconSize={26} className="h-16 w-16 rounded-control" />
      <View className="flex-1 gap-1">
        <AppText weight="semibold" numberOfLines={1}>
          {course.title}
        </AppText>
        <ProgressBar percentage={course.completionPercentage} />
        <AppText variant="small" color={isLocked ? 'warning' : 'textMuted'} numberOfLines={1}>
          {describeStatus()}
        </AppText>
      </View>
    </Card>
  );
}
