import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { type DefaultEventsMap, Server } from 'socket.io';
import { authenticateToken, type Session } from '../features/accounts/sessions.ts';
import { convertToApiError } from '../http/errors.ts';
import { createAdapterPool } from './adapter-pool.ts';
import { addRelayListener } from './relay.ts';
import { getSessionRoom, getUserRoom } from './rooms.ts';

export type SocketServer = Server<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  { session: Session }
>;

const MAX_PACKET_BYTES = 100_000;
// At the adapter's default of 8000, a payload on the boundary exceeds NOTIFY's limit and is lost.
const NOTIFY_PAYLOAD_THRESHOLD_BYTES = 7000;

/** Creates the Socket.IO server. A worker never attaches it to HTTP and uses it only to emit. */
export function createSocketServer(pool: Pool, logger: Logger): SocketServer {
  const io: SocketServer = new Server({
    // Long polling would need sticky sessions between processes.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    adapter: createAdapter(createAdapterPool(pool), {
      payloadThreshold: NOTIFY_PAYLOAD_THRESHOLD_BYTES,
      errorHandler: (error) => logger.warn({ reason: error.message }, 'Socket.IO adapter failed'),
    }),
  });

  io.use(async (socket, next) => {
    try {
      socket.data.session = await authenticateToken(pool, socket.handshake.auth.token);
      next();
    } catch (error) {
      const apiError = convertToApiError(error);
      next(Object.assign(new Error(apiError.message), { data: apiError.toBody() }));
    }
  });

  io.on('connection', (socket) => {
    const { session } = socket.data;
    void socket.join([getUserRoom(session.userId), getSessionRoom(session.id)]);
  });
  addRelayListener(io);
  return io;
}
