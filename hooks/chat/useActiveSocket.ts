import { useCallback, useSyncExternalStore } from 'react';
import type { Socket } from 'socket.io-client';
import { useIsScreenActive } from '@/hooks/app/useIsScreenActive';
import { useSocket } from '@/hooks/app/useSocket';

/** The socket while it is connected, this screen has focus and the app is in the foreground. */
export function useActiveSocket(): Socket | null {
  const socket = useSocket();
  const isScreenActive = useIsScreenActive();
  const subscribe = useCallback(
    (listener: () => void) => {
      socket?.on('connect', listener).on('disconnect', listener);
      return () => void socket?.off('connect', listener).off('disconnect', listener);
    },
    [socket],
  );
  const isConnected = useSyncExternalStore(subscribe, () => socket?.connected === true);
  return isConnected && isScreenActive ? socket : null;
}
