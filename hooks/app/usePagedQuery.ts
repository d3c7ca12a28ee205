import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { AppQueryKey } from '@/lib/api/query-keys';
import type { Page } from '@/lib/api/types';

export type PagedQuery<PageData> = UseInfiniteQueryResult<InfiniteData<PageData>>;

interface PagedQueryOptions<PageData> {
  queryKey: AppQueryKey;
  fetchPage(cursor: string | undefined, signal: AbortSignal): Promise<PageData>;
  enabled?: boolean;
  /** Keeps the result out of the offline cache. Use it for searches. */
  isTransient?: boolean;
}

/** Loads an `{items, nextCursor}` list. The old rows stay visible while a new filter loads. */
export function usePagedQuery<PageData extends Page<unknown>>({
  queryKey,
  fetchPage,
  enabled,
  isTransient,
}: PagedQueryOptions<PageData>): PagedQuery<PageData> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    placeholderData: keepPreviousData,
    enabled,
    meta: { isTransient },
  });
}
