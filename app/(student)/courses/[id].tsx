import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CourseActions } from '@/components/courses/CourseActions';
import { CourseContent } from '@/components/courses/CourseContent';
import { CourseSkeleton } from '@/components/courses/CourseSkeleton';
import { getBlockingError, QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Tag } from '@/components/ui/Tag';
import { useCourse } from '@/hooks/courses/useCourse';

export default function CourseScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCourse(id);
  const course = getBlockingError(query) ? undefined : query.data;
  return (
    <Screen
      header={
        <ScreenHeader>
          {course?.access === 'enrolled' && (
            <Tag tone="success" icon="checkmark-circle" label={t`Subscribed`} />
          )}
        </ScreenHeader>
      }
      footer={course && <CourseActions course={course} />}
    >
      <QueryView query={query} skeleton={<CourseSkeleton />}>
        {(loadedCourse) => <CourseContent course={loadedCourse} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
