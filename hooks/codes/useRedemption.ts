import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '@/lib/api/client';
import { invalidateQueryGroups } from '@/lib/api/query-client';
import type { Schemas } from '@/lib/api/types';
import { playResultHaptic } from '@/lib/haptics';
import { offerNotificationPermission } from '@/lib/notifications/permission';

export type RedeemedCourse = Schemas['Redemption']['course'];
export type CourseWithAccess = RedeemedCourse & { access: Schemas['CourseAccess'] };

/** A code to redeem, or the course of an existing subscription to use on this device. */
type RedemptionRequest = { code: string } | { courseId: string };
type RedemptionMutation = UseMutationResult<Schemas['Redemption'], Error, RedemptionRequest>;

export function refreshUnlockedContent(): void {
  void invalidateQueryGroups('courses', 'progress', 'quizzes', 'reels', 'threads');
}

export function useRedemption(onUnlocked: (course: RedeemedCourse) => void): RedemptionMutation {
  return useMutation({
    mutationFn: (request: RedemptionRequest) =>
      'code' in request
        ? api.post('/codes/redeem', { body: request })
        : api.post('/courses/{id}/bind-device', { path: { id: request.courseId } }),
    onSuccess: ({ course }) => {
      onUnlocked(course);
      playResultHaptic(true);
      refreshUnlockedContent();
      void offerNotificationPermission();
    },
    onError: () => playResultHaptic(false),
  });
}

/**
 * The user's access to `courseId`, or without one to each of their courses, as it was when the
 * screen opened. It never comes from a saved copy, because it decides whether the screen is skipped.
 */
export function useCurrentAccess(courseId: string | undefined): UseQueryResult<CourseWithAccess[]> {
  return useQuery({
    queryKey: ['codes', 'access', courseId],
    queryFn: async ({ signal }): Promise<CourseWithAccess[]> =>
      courseId
        ? [await api.get('/courses/{id}', { path: { id: courseId }, signal })]
        : (await api.get('/me/courses', { query: { limit: 100 }, signal })).items,
    meta: { isTransient: true },
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
}
