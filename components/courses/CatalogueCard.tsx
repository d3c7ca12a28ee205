import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Tag } from '@/components/ui/Tag';
import type { Schemas } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/bidi';
import { formatLectureCount } from '@/lib/format/counts';
import { CourseCard } from './CourseCard';

export function CatalogueCard({ course }: { course: Schemas['CourseSummary'] }): ReactNode {
  const { t, i18n } = useLingui();
  const { freeLectureCount } = course;
  return (
    <CourseCard
      course={course}
      details={joinDetails(i18n, [
        course.teacherName,
        formatLectureCount(i18n, course.lectureCount),
      ])}
      onPress={() => router.navigate(`/courses/${course.id}`)}
    >
      <Tag label={course.subject} />
      {freeLectureCount > 0 && <Tag tone="success" label={t`${freeLectureCount} free`} />}
    </CourseCard>
  );
}
