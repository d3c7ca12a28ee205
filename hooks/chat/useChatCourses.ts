import { useQuery } from '@tanstack/react-query';
import { api } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

const MAX_COURSE_COUNT = 100;

/** The courses whose teachers the student can write to. Empty until they have loaded. */
export function useChatCourses(): Schemas['EnrolledCourse'][] {
  const query = useQuery({
    queryKey: ['courses', 'chat'],
    queryFn: ({ signal }) => api.get('/me/courses', { query: { limit: MAX_COURSE_COUNT }, signal }),
  });
  return query.data?.items ?? [];
}
