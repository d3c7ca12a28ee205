import { type ReactNode, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { SocketContext } from '@/hooks/app/useSocket';
import { createSocket, keepSocketConnected } from '@/lib/api/socket';
import { sessionStore } from '@/lib/session/store';

/** Keeps one socket open for each session. */
export function SocketProvider({ children }: { children: ReactNode }): ReactNode {
  const token = useStore(sessionStore, (session) => session.token);
  const socket = useMemo(() => (token ? createSocket(token) : null), [token]);
  useEffect(() => (socket ? keepSocketConnected(socket) : undefined), [socket]);
  return <SocketContext value={socket}>{children}</SocketContext>;
}
