import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Connects with the user's token until the test ends. Rejects if the handshake is refused. */
export function connectSocket(server, user) {
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { token: user.token },
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

export function waitForEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}
