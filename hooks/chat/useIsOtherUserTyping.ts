import { useEffect, useState } from 'react';
import { useSocketEvent } from '@/hooks/app/useSocketEvent';
import { sendSocketSignal } from '@/lib/api/socket';
import type { Schemas } from '@/lib/api/types';
import { useActiveSocket } from './useActiveSocket';
import { TYPING_SIGNAL_INTERVAL_MS } from './useTypingSignal';

const TYPING_TIMEOUT_MS = 2 * TYPING_SIGNAL_INTERVAL_MS;

/** Joins the thread's room while it is on screen. Typing ends by a signal or by the timeout. */
export function useIsOtherUserTyping(threadId: string): boolean {
  const socket = useActiveSocket();
  const [lastSignal, setLastSignal] = useState<Schemas['ChatTyping'] | null>(null);

  useEffect(() => {
    sendSocketSignal(socket, 'thread:join', { threadId });
    return () => sendSocketSignal(socket, 'thread:leave', { threadId });
  }, [socket, threadId]);

  useSocketEvent<Schemas['ChatTyping']>('typing', (signal) => {
    if (signal.threadId === threadId) setLastSignal(signal);
  });

  useEffect(() => {
    if (!lastSignal?.isTyping) return undefined;
    const timer = setTimeout(() => setLastSignal(null), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [lastSignal]);

  return lastSignal?.isTyping ?? false;
}
