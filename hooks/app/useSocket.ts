import { createContext, useContext } from 'react';
import type { Socket } from 'socket.io-client';

export const SocketContext = createContext<Socket | null>(null);

/** The session's socket, which may be disconnected. Null for a guest. */
export function useSocket(): Socket | null {
  return useContext(SocketContext);
}
