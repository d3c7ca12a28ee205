import type { QueryFunction } from '@tanstack/react-query';
import { api } from '../api/client';
import { queryClient } from '../api/query-client';
import type { AppQueryKey } from '../api/query-keys';
import { createHistory, hasMissingMessages, type History, mergeMessages } from './history';
import type { Message } from './types';

const PAGE_SIZE = 30;

function getHistoryKey(threadId: string): AppQueryKey {
  return ['messages', threadId];
}

function getCachedHistory(threadId: string): History | undefined {
  return queryClient.getQueryData<History>(getHistoryKey(threadId));
}

function updateCachedHistory(
  threadId: string,
  update: (history: History) => History,
): History | undefined {
  return queryClient.setQueryData<History>(
    getHistoryKey(threadId),
    (history) => history && update(history),
  );
}

/** Loads the newest page the first time, and afterwards only the messages that were missed. */
async function fetchHistory(threadId: string): Promise<History> {
  const path = { id: threadId };
  const history = getCachedHistory(threadId);
  if (!history) {
    const query = { limit: PAGE_SIZE };
    return createHistory(await api.get('/threads/{id}/messages', { path, query }));
  }

  const missedMessages: Message[] = [];
  let cursor: string | undefined;
  do {
    const query = { afterSequence: history.syncedSequence, limit: PAGE_SIZE, cursor };
    const page = await api.get('/threads/{id}/messages', { path, query });
    missedMessages.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  // The cache is read again, because messages can arrive over the socket during the requests.
  return mergeMessages(getCachedHistory(threadId) ?? history, missedMessages);
}

export function createHistoryQuery(threadId: string): {
  queryKey: AppQueryKey;
  queryFn: QueryFunction<History>;
} {
  return { queryKey: getHistoryKey(threadId), queryFn: () => fetchHistory(threadId) };
}

export async function loadEarlierMessages(threadId: string, cursor: string): Promise<void> {
  const page = await api.get('/threads/{id}/messages', {
    path: { id: threadId },
    query: { cursor, limit: PAGE_SIZE },
  });
  updateCachedHistory(threadId, (history) => ({
    ...mergeMessages(history, page.items),
    earlierCursor: page.nextCursor,
  }));
}

/** Adds a live message to its thread's history, open or not, so that it is readable offline. */
export async function cacheMessage(message: Message): Promise<void> {
  const query = createHistoryQuery(message.threadId);
  // Without a history there is nothing to add to, and opening the thread loads the message.
  await queryClient.ensureQueryData(query).catch(() => undefined);
  const history = updateCachedHistory(message.threadId, (cachedHistory) =>
    mergeMessages(cachedHistory, [message]),
  );
  if (history && hasMissingMessages(history)) {
    void queryClient.refetchQueries({ queryKey: query.queryKey });
  }
}
