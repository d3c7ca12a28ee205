import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { COURSE_DETAIL_KEY } from '@/lib/courses/queries';

type CourseDetail = Schemas['CourseDetail'];

/** The course of a lecture. The copy that the previous screen loaded shows in the meantime. */
export function useLectureCourse(lectureId: string): UseQueryResult<CourseDetail> {
  const queryClient = useQueryClient();
  return useQuery<CourseDetail>({
    queryKey: [...COURSE_DETAIL_KEY, 'lecture', lectureId],
    queryFn: ({ signal }) => api.get('/lectures/{id}/course', { path: { id: lectureId }, signal }),
    placeholderData: () =>
      queryClient
        .getQueriesData<CourseDetail>({ queryKey: COURSE_DETAIL_KEY })
        .map(([, course]) => course)
        .find((course) => course?.lectures.some((lecture) => lecture.id === lectureId)),
  });
}
