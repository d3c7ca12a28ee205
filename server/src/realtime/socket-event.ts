import type { Socket } from 'socket.io';
import type { z } from 'zod';
import type { Context } from '../context.ts';
import type { Session } from '../features/accounts/sessions.ts';

export interface SocketEvent<
  Payload extends z.ZodType = z.ZodType,
  Reply extends z.ZodType = z.ZodType,
> {
  name: string;
  payload: Payload;
  /** The acknowledgement's `data`, from which undeclared fields are stripped. Without one, null. */
  reply?: Reply;
  /** Counted for each user, in the memory of the process that holds the socket. */
  maxPerMinute: number;
  handler(input: {
    context: Context;
    session: Session;
    socket: Socket;
    payload: z.output<Payload>;
  }): Promise<NoInfer<z.input<Reply>>>;
}

/** Declares an event that clients send, for validation, rate limiting and the handler's types. */
export function defineSocketEvent<Payload extends z.ZodType, Reply extends z.ZodType = z.ZodVoid>(
  event: SocketEvent<Payload, Reply>,
): SocketEvent {
  return event;
}
