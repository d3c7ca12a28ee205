import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useErrorToast } from '@/hooks/app/useErrorToast';
import { api } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import type { NotificationType } from '@/lib/notifications/types';

type Preferences = Schemas['NotificationPreferences'];
type MuteChange = { isMuted: boolean } & ({ type: NotificationType } | { courseId: string });

const PREFERENCES_KEY = ['notificationPreferences'] as const;

function sendChange(change: MuteChange): Promise<Preferences> {
  const body = { isMuted: change.isMuted };
  return 'type' in change
    ? api.put('/me/notification-preferences/types/{type}', { path: { type: change.type }, body })
    : api.put('/me/notification-preferences/courses/{id}', { path: { id: change.courseId }, body });
}

function applyChange(preferences: Preferences, change: MuteChange): Preferences {
  const { isMuted } = change;
  if ('type' in change) {
    const otherTypes = preferences.mutedTypes.filter((type) => type !== change.type);
    return { ...preferences, mutedTypes: isMuted ? [...otherTypes, change.type] : otherTypes };
  }
  const courses = preferences.courses.map((course) =>
    course.id === change.courseId ? { ...course, isMuted } : course,
  );
  return { ...preferences, courses };
}

export function usePreferences(): UseQueryResult<Preferences> {
  return useQuery({
    queryKey: PREFERENCES_KEY,
    queryFn: ({ signal }) => api.get('/me/notification-preferences', { signal }),
    // Another device, or a redeemed code, may have changed them.
    staleTime: 0,
  });
}

/** Returns the function that moves a switch at once, and moves it back if saving fails. */
export function useChangeMute(): (change: MuteChange) => void {
  const queryClient = useQueryClient();
  const showError = useErrorToast();

  function updateCache(change: MuteChange): void {
    queryClient.setQueryData<Preferences>(
      PREFERENCES_KEY,
      (preferences) => preferences && applyChange(preferences, change),
    );
  }

  return useMutation({
    mutationKey: PREFERENCES_KEY,
    // Mutations of one scope are sent one at a time, so the last tap is the one that is stored.
    scope: { id: 'notificationPreferences' },
    mutationFn: sendChange,
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey: PREFERENCES_KEY });
      updateCache(change);
    },
    onSuccess(preferences) {
      // While other changes are pending, this reply would move their switches back.
      const isLastChange = queryClient.isMutating({ mutationKey: PREFERENCES_KEY }) === 1;
      if (isLastChange) queryClient.setQueryData(PREFERENCES_KEY, preferences);
    },
    onError(error, change) {
      updateCache({ ...change, isMuted: !change.isMuted });
      showError(error);
      void queryClient.invalidateQueries({ queryKey: PREFERENCES_KEY });
    },
  }).mutate;
}
