import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { Schemas } from '@/lib/api/types';
import { describeLock } from '@/lib/courses/access';
import { formatCompletion, formatCourseCount, formatReelCount } from '@/lib/courses/counts';
import { joinDetails } from '@/lib/format/bidi';
import { CourseCover } from './CourseCover';
import { CourseDescription } from './CourseDescription';

const LONG_TITLE_LENGTH = 50;

/** The top of Course Detail: cover, title, description, the user's standing and the teacher. */
export function CourseOverview({ course }: { course: Schemas['CourseDetail'] }): ReactNode {
  const { i18n } = useLingui();
  const { teacher, access, lectures } = course;
  const completedCount = lectures.filter((lecture) => lecture.completed).length;
  return (
    <>
      <CourseCover
        course={course}
        iconSize={64}
        className={`w-full rounded-card ${course.coverUrl ? 'aspect-video' : 'h-[150px]'}`}
      />
      <View>
        <AppText
          role="heading"
          variant={course.title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
        >
          {course.title}
        </AppText>
        {course.description !== '' && <CourseDescription text={course.description} />}
      </View>
      {(access === 'access_revoked' || access === 'device_not_bound') && (
        <Notice
          tone="warning"
          icon="lock-closed-outline"
          message={describeLock(i18n, access).message}
        />
      )}
      {access === 'enrolled' && completedCount > 0 && (
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <ProgressBar percentage={(100 * completedCount) / lectures.length} />
          </View>
          <AppText variant="caption" weight="semibold" color="accent">
            {formatCompletion(i18n, completedCount, lectures.length)}
          </AppText>
        </View>
      )}
      <Card className="px-4">
        <ListRow
          title={teacher.displayName}
          subtitle={joinDetails(i18n, [
            formatCourseCount(i18n, teacher.courseCount),
            teacher.reelCount > 0 && formatReelCount(i18n, teacher.reelCount),
          ])}
          leading={<Avatar name={teacher.displayName} />}
          hasChevron
          onPress={() => router.navigate(`/teachers/${teacher.id}`)}
        />
      </Card>
    </>
  );
}
