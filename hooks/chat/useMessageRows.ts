import { useMemo } from 'react';
import { useCollection } from '@/hooks/app/useCollection';
import { useStorageUserId } from '@/hooks/app/useUser';
import type { History } from '@/lib/chat/history';
import { createMessageRows, type MessageRow } from '@/lib/chat/message-rows';
import { outbox } from '@/lib/chat/outbox';
import type { Thread } from '@/lib/chat/types';

/** The thread's stored and unsent messages, newest first. */
export function useMessageRows(
  { id, otherReadSequence }: Thread,
  history: History | undefined,
): MessageRow[] {
  const userId = useStorageUserId();
  const allUnsentMessages = useCollection(outbox);
  return useMemo(() => {
    const unsentMessages = allUnsentMessages?.filter((message) => message.threadId === id) ?? [];
    return createMessageRows(history?.messages ?? [], unsentMessages, {
      userId,
      otherReadSequence,
    });
  }, [allUnsentMessages, history, id, otherReadSequence, userId]);
}
