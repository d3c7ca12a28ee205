import { type PagedQuery, usePagedQuery } from '@/hooks/app/usePagedQuery';
import { api } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { getListKey, type NotificationFilter } from '@/lib/notifications/cache';

export function useNotificationPages(
  filter: NotificationFilter,
  enabled = true,
): PagedQuery<Schemas['NotificationPage']> {
  const type = filter === 'all' ? undefined : filter;
  return usePagedQuery({
    queryKey: getListKey(filter),
    fetchPage: (cursor, signal) => api.get('/notifications', { query: { type, cursor }, signal }),
    enabled,
  });
}
