import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { api } from '@/lib/api/client';
import { getThreadKey } from '@/lib/chat/threads';
import type { Thread } from '@/lib/chat/types';

/** Reloads whenever the screen regains focus, since access can change in Redeem Code. */
export function useThread(threadId: string): UseQueryResult<Thread> {
  return useQuery({
    queryKey: getThreadKey(threadId),
    queryFn: ({ signal }) => api.get('/threads/{id}', { path: { id: threadId }, signal }),
    enabled: useIsFocused(),
    staleTime: 0,
  });
}
