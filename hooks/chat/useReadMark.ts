import { useEffect } from 'react';
import { useStorageUserId } from '@/hooks/app/useUser';
import { sendSocketSignal } from '@/lib/api/socket';
import { getReadableSequence, type History } from '@/lib/chat/history';
import type { Thread } from '@/lib/chat/types';
import { useActiveSocket } from './useActiveSocket';

/** Reports incoming messages as read while the user can see them, and again after a reconnect. */
export function useReadMark({ id, readSequence }: Thread, history: History | undefined): void {
  const socket = useActiveSocket();
  const userId = useStorageUserId();
  const sequence = history ? getReadableSequence(history, userId) : 0;
  const isUnread = sequence > readSequence;

  useEffect(() => {
    if (isUnread) sendSocketSignal(socket, 'message:read', { threadId: id, sequence });
  }, [socket, id, sequence, isUnread]);
}
