import { useIsFocused } from 'expo-router';
import { type PagedQuery, usePagedQuery } from '@/hooks/app/usePagedQuery';
import { api } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

export type ThreadFilter = 'all' | 'unanswered';

export function useThreads(
  search: string,
  filter: ThreadFilter,
): PagedQuery<Schemas['ChatThreadPage']> {
  return usePagedQuery({
    queryKey: ['threads', 'list', filter, search],
    fetchPage: (cursor, signal) =>
      api.get('/threads', { query: { search, filter, cursor }, signal }),
    // Every message invalidates the list, so a hidden list waits until it is shown again.
    enabled: useIsFocused(),
    isTransient: search !== '',
  });
}
