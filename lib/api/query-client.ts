import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { type Query, QueryClient } from '@tanstack/react-query';
import { getStorageUserId, sessionStore } from '../session/store';
import { Collection, GUEST_USER_ID } from '../storage/collection';
import { getErrorCode, isRefusal } from './errors';
import type { QueryGroup } from './query-keys';

/** Increase this when a reply changes shape in a way that the screens cannot read. */
const CACHE_FORMAT_VERSION = '1';
const MAX_CACHED_QUERY_COUNT = 1000;
const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

const cachedQueries = new Collection<string>('query-cache');

function isPersisted(query: Query): boolean {
  return !query.meta?.isTransient;
}

function shouldRetry(failureCount: number, error: Error): boolean {
  if (isRefusal(error) || getErrorCode(error) === 'unauthenticated') return false;
  return failureCount < MAX_RETRY_COUNT;
}

// Each query is a row of its own, read on first use, so launching never loads the whole cache.
const persister = experimental_createQueryPersister({
  storage: {
    getItem: (key) => cachedQueries.get(getStorageUserId(), key),
    setItem: (key, value) => cachedQueries.put(getStorageUserId(), key, value),
    removeItem: (key) => cachedQueries.remove(getStorageUserId(), key),
  },
  buster: CACHE_FORMAT_VERSION,
  maxAge: Infinity,
  refetchOnRestore: 'always',
  filters: { predicate: isPersisted },
});

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      persister: persister.persisterFn,
      networkMode: 'offlineFirst',
      staleTime: STALE_TIME_MS,
      retry: shouldRetry,
    },
    // An action fails at once when offline, instead of running at some later moment.
    mutations: { networkMode: 'always' },
  },
});

// The persister saves fetched data only, so this saves what setQueryData writes.
queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated' || event.action.type !== 'success') return;
  if (event.action.manual && isPersisted(event.query)) void persister.persistQuery(event.query);
});

sessionStore.subscribe((session, previousSession) => {
  if (session.user?.id === previousSession.user?.id) return;
  void queryClient.resetQueries();
  const previousUserId = previousSession.user?.id ?? GUEST_USER_ID;
  if (previousUserId !== GUEST_USER_ID) void cachedQueries.clear(previousUserId);
});

export async function invalidateQueryGroups(...groups: QueryGroup[]): Promise<void> {
  await Promise.all(groups.map((group) => queryClient.invalidateQueries({ queryKey: [group] })));
}

/** Refetches the mounted queries that have failed, since one outage fails several at once. */
export function refetchFailedQueries(): Promise<void> {
  return queryClient.refetchQueries(
    { type: 'active', predicate: (query) => query.state.status === 'error' },
    { cancelRefetch: false },
  );
}

export function trimQueryCache(): Promise<void> {
  return cachedQueries.trim(getStorageUserId(), MAX_CACHED_QUERY_COUNT);
}
