import { router } from 'expo-router';
import { queryClient } from '../api/query-client';
import type { AppQueryKey } from '../api/query-keys';
import type { Thread } from './types';

export function getThreadKey(threadId: string): AppQueryKey {
  return ['threads', 'detail', threadId];
}

/** Navigates to `thread`, whose header and composer then show at once, also offline. */
export function showThread(thread: Thread): void {
  queryClient.setQueryData(getThreadKey(thread.id), thread);
  router.navigate(`/threads/${thread.id}`);
}
