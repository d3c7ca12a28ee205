import { onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import { subscribeToResume } from '../connectivity';
import { getDeviceServices } from '../device/services';
import { endSession } from '../session/store';
import { ApiError } from './errors';
import type { ErrorCode, Schemas } from './types';

const MAX_RECONNECTION_DELAY_MS = 15_000;
const REFUSAL_RETRY_DELAY_MS = 3000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;

// An acknowledgement has no HTTP status. Every other code is a refusal.
const ERROR_STATUSES: Partial<Record<ErrorCode, number>> = {
  unauthenticated: 401,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

interface SocketRequests {
  'thread:join': { payload: Schemas['ChatThreadReference']; reply: null };
  'thread:leave': { payload: Schemas['ChatThreadReference']; reply: null };
  'message:send': { payload: Schemas['ChatMessageInput']; reply: Schemas['ChatMessage'] };
  'message:read': { payload: Schemas['ChatReadInput']; reply: Schemas['ChatReadMark'] };
  typing: { payload: Schemas['ChatTyping']; reply: null };
}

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
    if (socket.active || !onlineManager.isOnline()) return;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS * (1 + Math.random()));
  };
  const handleConnectError = (error: Error & { data?: Schemas['Error'] }): void => {
    if (error.data?.code === 'unauthenticated') void endSession();
    else scheduleRetry();
  };
  // Disconnecting first cancels the backoff timer, which connect() alone would wait for.
  const unsubscribeResume = subscribeToResume(() => {
    if (!socket.connected) socket.disconnect().connect();
  });
  // After losing the network, the socket would count as connected until its heartbeat times out.
  const unsubscribeOffline = onlineManager.subscribe((isOnline) => {
    if (!isOnline) socket.disconnect();
  });

  socket.on('disconnect', scheduleRetry).on('connect_error', handleConnectError).connect();
  return () => {
    unsubscribeResume();
    unsubscribeOffline();
    clearTimeout(retryTimer);
    socket.off('disconnect', scheduleRetry).off('connect_error', handleConnectError).disconnect();
  };
}

/** Emits an event and returns its acknowledgement's data. Rejects with an ApiError. */
export async function sendSocketRequest<Name extends keyof SocketRequests>(
  socket: Socket,
  name: Name,
  payload: SocketRequests[Name]['payload'],
): Promise<SocketRequests[Name]['reply']> {
  if (!socket.connected) throw new ApiError(0, 'network_error', `${name} needs a connection`);
  const acknowledgement: { data: SocketRequests[Name]['reply'] } | { error: Schemas['Error'] } =
    await socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck(name as string, payload)
      .catch((error: Error) => {
        // A timeout while connected means a dead transport, as after a change of network.
        if (socket.connected) socket.disconnect().connect();
        throw new ApiError(0, 'network_error', `${name} failed: ${error.message}`);
      });
  if ('data' in acknowledgement) return acknowledgement.data;
  const { code, message, details } = acknowledgement.error;
  throw new ApiError(ERROR_STATUSES[code] ?? 400, code, message, details);
}

/** Emits an event that nothing waits for, and drops it while disconnected instead of buffering. */
export function sendSocketSignal<Name extends keyof SocketRequests>(
  socket: Socket | null,
  name: Name,
  payload: SocketRequests[Name]['payload'],
): void {
  if (socket?.connected) socket.emit(name as string, payload);
}
