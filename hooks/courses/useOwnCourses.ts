import { useQuery } from '@tanstack/react-query';
import { useUser } from '@/hooks/app/useUser';
import { api } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { OWN_COURSES_KEY } from '@/lib/courses/queries';

const MAX_COURSE_COUNT = 100;

/** The courses that the user is enrolled in. Empty for a guest and while loading. */
export function useEnrolledCourses(): Schemas['EnrolledCourse'][] {
  const query = useQuery({
    queryKey: [...OWN_COURSES_KEY, 'enrolled'],
    queryFn: ({ signal }) => api.get('/me/courses', { query: { limit: MAX_COURSE_COUNT }, signal }),
    enabled: useUser() !== null,
  });
  return query.data?.items ?? [];
}

export function useResumableLecture(): Schemas['ResumableLecture'] | null {
  const query = useQuery({
    queryKey: [...OWN_COURSES_KEY, 'resumable-lecture'],
    queryFn: ({ signal }) => api.get('/me/continue-watching', { signal }),
    enabled: useUser() !== null,
  });
  return query.data?.lecture ?? null;
}
