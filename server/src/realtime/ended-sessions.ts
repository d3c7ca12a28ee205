import type { Context } from '../context.ts';
import { queryRows } from '../database/query.ts';
import { getSessionRoom } from './rooms.ts';

const CHECK_INTERVAL_MS = 60_000;

export async function disconnectEndedSessions({ io, pool }: Context): Promise<void> {
  const sessionIds = [...io.sockets.sockets.values()].map((socket) => socket.data.session.id);
  const endedSessions = await queryRows<{ id: string }>(
    pool,
    'SELECT unnest($1::uuid[]) AS id EXCEPT SELECT id FROM sessions WHERE id = ANY($1)',
    [sessionIds],
  );
  for (const { id } of endedSessions) io.local.in(getSessionRoom(id)).disconnectSockets();
}

/**
 * Ending a session disconnects its sockets through the adapter, which loses packets while its
 * connection is down. This check stops such a socket from receiving the user's messages.
 */
export function watchEndedSessions(context: Context): void {
  const timer = setInterval(() => {
    disconnectEndedSessions(context).catch((error: Error) => {
      context.logger.warn({ reason: error.message }, 'Checking the sessions of sockets failed');
    });
  }, CHECK_INTERVAL_MS);
  context.io.httpServer.once('close', () => clearInterval(timer));
}
