import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { markCachedRead, refreshNotifications } from '@/lib/notifications/cache';

type MarkRead = UseMutationResult<Schemas['NotificationUnreadCount'], Error, { ids?: string[] }>;

/** Marks the notifications in `ids` read, or all of them without `ids`. */
export function useMarkRead(): MarkRead {
  return useMutation({
    mutationFn: (body) => api.post('/notifications/read', { body }),
    onSuccess({ unreadCount }, { ids }) {
      markCachedRead(ids, unreadCount);
      void refreshNotifications();
    },
  });
}
