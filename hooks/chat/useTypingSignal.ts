import { useRef } from 'react';
import { useSocket } from '@/hooks/app/useSocket';
import { sendSocketSignal } from '@/lib/api/socket';

export const TYPING_SIGNAL_INTERVAL_MS = 3000;

/** Returns a function for each keystroke. It signals a change at once and throttles the rest. */
export function useTypingSignal(threadId: string): (isTyping: boolean) => void {
  const socket = useSocket();
  const lastSignal = useRef({ isTyping: false, time: 0 });

  return (isTyping) => {
    const time = performance.now();
    const isRepeatDue = isTyping && time - lastSignal.current.time >= TYPING_SIGNAL_INTERVAL_MS;
    if (isTyping === lastSignal.current.isTyping && !isRepeatDue) return;
    lastSignal.current = { isTyping, time };
    sendSocketSignal(socket, 'typing', { threadId, isTyping });
  };
}
