import { getUserRoom } from '../../realtime/rooms.ts';
import type { SocketServer } from '../../realtime/socket-server.ts';
import { splitIntoBatches } from './batches.ts';

// Each emit costs one adapter NOTIFY, however many rooms it names.
const EMIT_BATCH_SIZE = 1000;

type EventName = 'notification:new' | 'notification:read' | 'notification:deleted';

export function emitToUsers(
  io: SocketServer,
  userIds: string[],
  eventName: EventName,
  payload: object,
): void {
  for (const batch of splitIntoBatches(userIds, EMIT_BATCH_SIZE)) {
    io.to(batch.map(getUserRoom)).emit(eventName, payload);
  }
}
