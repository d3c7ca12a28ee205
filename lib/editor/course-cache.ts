import { invalidateQueryGroups, queryClient } from '../api/query-client';
import type { Schemas } from '../api/types';
import { COURSE_DETAIL_KEY } from '../courses/queries';

type CourseDetail = Schemas['CourseDetail'];
export type CourseLecture = Schemas['CourseLecture'];

/** Shows a saved change at once, without waiting for the refetch that follows. */
export async function updateCachedCourse(
  courseId: string,
  update: (course: CourseDetail) => CourseDetail,
): Promise<void> {
  const queryKey = [...COURSE_DETAIL_KEY, courseId] as const;
  // A fetch that began before the change would otherwise undo it.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<CourseDetail>(queryKey, (course) => course && update(course));
  void invalidateQueryGroups('courses');
}

export function updateCachedLectures(
  courseId: string,
  update: (lectures: CourseLecture[]) => CourseLecture[],
): Promise<void> {
  return updateCachedCourse(courseId, (course) => ({
    ...course,
    lectures: update(course.lectures),
  }));
}
