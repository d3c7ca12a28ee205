import { useState } from 'react';
import { type PagedQuery, usePagedQuery } from '@/hooks/app/usePagedQuery';
import type { Schemas } from '@/lib/api/types';
import {
  fetchNotificationPage,
  getListKey,
  type NotificationFilter,
  seedFilteredList,
} from '@/lib/notifications/cache';

interface NotificationList {
  query: PagedQuery<Schemas['NotificationPage']>;
  filter: NotificationFilter;
  changeFilter(filter: NotificationFilter): void;
}

export function useNotificationList(): NotificationList {
  const [filter, setFilter] = useState<NotificationFilter>('all');
  const query = usePagedQuery({
    queryKey: getListKey(filter),
    fetchPage: (cursor, signal) => fetchNotificationPage(filter, cursor, signal),
  });

  function changeFilter(nextFilter: NotificationFilter): void {
    if (nextFilter === filter) return;
    if (nextFilter !== 'all') seedFilteredList(nextFilter);
    setFilter(nextFilter);
  }

  return { query, filter, changeFilter };
}
