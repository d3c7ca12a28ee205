import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useErrorToast } from '@/hooks/app/useErrorToast';
import type { History } from '@/lib/chat/history';
import { createHistoryQuery, loadEarlierMessages } from '@/lib/chat/history-cache';

export interface MessageHistory {
  query: UseQueryResult<History>;
  hasEarlier: boolean;
  isLoadingEarlier: boolean;
  loadEarlier(): void;
}

export function useMessageHistory(threadId: string): MessageHistory {
  const query = useQuery({ ...createHistoryQuery(threadId), staleTime: 0 });
  const earlierPage = useMutation({
    mutationFn: (cursor: string) => loadEarlierMessages(threadId, cursor),
    onError: useErrorToast(),
  });
  const earlierCursor = query.data?.earlierCursor;

  return {
    query,
    hasEarlier: Boolean(earlierCursor),
    isLoadingEarlier: earlierPage.isPending,
    loadEarlier: () => {
      if (earlierCursor) earlierPage.mutate(earlierCursor);
    },
  };
}
