import { io, type Socket } from 'socket.io-client';
import { subscribeToResume } from '../connectivity';
import { getDeviceServices } from '../device/services';
import { endSession } from '../session/store';
import type { Schemas } from './types';

const MAX_RECONNECTION_DELAY_MS = 15_000;
const REFUSAL_RETRY_DELAY_MS = 3000;

/** Creates the session's socket, not yet connected. */
export function createSocket(token: string): Socket {
  return io(getDeviceServices().apiBaseUrl, {
    transports: ['websocket'],
    auth: { token },
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
}

/** Connects `socket` and keeps reconnecting it. Returns the function that closes it. */
export function keepSocketConnected(socket: Socket): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO retries a lost transport by itself, but not a refusal or a disconnect by the server.
  const scheduleRetry = (): void => {
    if (socket.active) return;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS * (1 + Math.random()));
  };
  const handleConnectError = (error: Error & { data?: Schemas['Error'] }): void => {
    if (error.data?.code === 'unauthenticated') void endSession();
    else scheduleRetry();
  };
  // Disconnecting first cancels the backoff timer, which connect() alone would wait for.
  const unsubscribe = subscribeToResume(() => {
    if (!socket.connected) socket.disconnect().connect();
  });

  socket.on('disconnect', scheduleRetry).on('connect_error', handleConnectError).connect();
  return () => {
    unsubscribe();
    clearTimeout(retryTimer);
    socket.off('disconnect', scheduleRetry).off('connect_error', handleConnectError).disconnect();
  };
}
