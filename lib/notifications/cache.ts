import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from '../api/query-client';
import type { AppQueryKey } from '../api/query-keys';
import type { Schemas } from '../api/types';
import type { NotificationType } from './types';

export type NotificationFilter = NotificationType | 'all';
type NotificationPage = Schemas['NotificationPage'];
type CachedList = InfiniteData<NotificationPage>;

const LISTS_KEY = ['notifications', 'list'] as const;
export const UNREAD_COUNT_KEY = ['notifications', 'unreadCount'] as const;

export function getListKey(filter: NotificationFilter): AppQueryKey {
  return [...LISTS_KEY, filter];
}

/** Fills the list of `type` from the full list, so a filter applies at once and works offline. */
export function seedFilteredList(type: NotificationType): void {
  const pages = queryClient.getQueryData<CachedList>(getListKey('all'))?.pages ?? [];
  const lastPage = pages.at(-1);
  const items = pages.flatMap((page) => page.items).filter((item) => item.type === type);
  if (!lastPage || (items.length === 0 && lastPage.nextCursor)) return;
  const list: CachedList = { pages: [{ ...lastPage, items }], pageParams: [null] };
  queryClient.setQueryData(getListKey(type), list, { updatedAt: 0 });
}

/** Shows the notifications in `ids`, or all of them, as read, with the server's new count. */
export function markCachedRead(ids: string[] | undefined, unreadCount: number): void {
  const markPage = (page: NotificationPage): NotificationPage => ({
    ...page,
    items: page.items.map((item) =>
      !ids || ids.includes(item.id) ? { ...item, read: true } : item,
    ),
  });
  queryClient.setQueriesData<CachedList>(
    { queryKey: LISTS_KEY },
    (list) => list && { ...list, pages: list.pages.map(markPage) },
  );
  queryClient.setQueryData(UNREAD_COUNT_KEY, unreadCount);
}

export async function refreshNotifications(): Promise<void> {
  const filters = { queryKey: ['notifications'] } as const;
  // Invalidating alone would reuse a first fetch that started before the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
