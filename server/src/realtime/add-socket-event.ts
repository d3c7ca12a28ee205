import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Socket } from 'socket.io';
import type { Context } from '../context.ts';
import { selectSessionById, type Session } from '../features/accounts/sessions.ts';
import { ApiError, convertToApiError, type ErrorBody, parseInput } from '../http/errors.ts';
import type { SocketEvent } from './socket-event.ts';

type Acknowledgement = { data: unknown } | { error: ErrorBody };

/** The session can end after the handshake, so every event checks it again. */
async function authenticateSocket(context: Context, socket: Socket): Promise<Session> {
  const sessionId: string = socket.data.session.id;
  const session = await selectSessionById(context.pool, sessionId);
  if (!session) throw new ApiError(401, 'unauthenticated', `sessionId=${sessionId} has ended`);
  return session;
}

/** Handles `event` on every socket, and acknowledges it with `{data}` or `{error}`. */
export function addSocketEvent(context: Context, event: SocketEvent): void {
  const limiter = new RateLimiterMemory({ points: event.maxPerMinute, duration: 60 });

  async function consumeRateLimit(userId: string): Promise<void> {
    await limiter.consume(userId).catch(({ msBeforeNext }: RateLimiterRes) => {
      const message = `${event.name} allows ${event.maxPerMinute} in 60 s`;
      const retryAfterSec = Math.ceil(msBeforeNext / 1000);
      throw new ApiError(429, 'rate_limited', message, { retryAfterSec });
    });
  }

  async function handleEvent(socket: Socket, input: unknown): Promise<Acknowledgement> {
    try {
      // The limit comes first, so a flood of events never reaches PostgreSQL.
      await consumeRateLimit(socket.data.session.userId);
      const session = await authenticateSocket(context, socket);
      const payload = parseInput(event.payload, input);
      const result = await event.handler({ context, session, socket, payload });
      return { data: event.reply?.parse(result) ?? null };
    } catch (error) {
      const apiError = convertToApiError(error);
      if (apiError.status >= 500) {
        context.logger.error({ err: error, event: event.name }, 'Socket event failed');
      }
      return { error: apiError.toBody() };
    }
  }

  context.io.on('connection', (socket) => {
    socket.on(event.name, async (...parameters: unknown[]) => {
      const acknowledgement = await handleEvent(socket, parameters[0]);
      const acknowledge = parameters.at(-1);
      if (typeof acknowledge === 'function') acknowledge(acknowledgement);
      if ('error' in acknowledgement && acknowledgement.error.code === 'unauthenticated') {
        socket.disconnect();
      }
    });
  });
}
