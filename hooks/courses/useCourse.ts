import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { COURSE_DETAIL_KEY } from '@/lib/courses/queries';

export function useCourse(id: string): UseQueryResult<Schemas['CourseDetail']> {
  return useQuery({
    queryKey: [...COURSE_DETAIL_KEY, id],
    queryFn: ({ signal }) => api.get('/courses/{id}', { path: { id }, signal }),
  });
}
