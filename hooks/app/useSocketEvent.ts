import { useEffect, useEffectEvent } from 'react';
import { useSocket } from './useSocket';

/** Handles `eventName` while mounted. "connect" fires after each reconnection too. */
export function useSocketEvent<Payload = void>(
  eventName: string,
  handler: (payload: Payload) => void,
): void {
  const socket = useSocket();
  const handleEvent = useEffectEvent(handler);
  useEffect(() => {
    const listener = (payload: Payload): void => handleEvent(payload);
    socket?.on(eventName, listener);
    return () => void socket?.off(eventName, listener);
  }, [socket, eventName]);
}
