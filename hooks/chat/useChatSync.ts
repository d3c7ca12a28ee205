import { useEffect } from 'react';
import { useSocket } from '@/hooks/app/useSocket';
import { useSocketEvent } from '@/hooks/app/useSocketEvent';
import { useUser } from '@/hooks/app/useUser';
import { invalidateQueryGroups } from '@/lib/api/query-client';
import { cacheMessage } from '@/lib/chat/history-cache';
import { startOutboxSender } from '@/lib/chat/outbox-sender';
import type { Message } from '@/lib/chat/types';

/** Sends the outbox and keeps threads current, whichever screen is open. */
export function useChatSync(): void {
  const socket = useSocket();
  const userId = useUser()?.id;

  useEffect(
    () => (socket && userId ? startOutboxSender(socket, userId) : undefined),
    [socket, userId],
  );

  useSocketEvent('connect', () => void invalidateQueryGroups('threads', 'messages'));
  useSocketEvent('message:read', () => void invalidateQueryGroups('threads'));
  useSocketEvent<Message>('message:new', (message) => {
    void cacheMessage(message);
    void invalidateQueryGroups('threads');
  });
}
