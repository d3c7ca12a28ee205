import type { SocketServer } from './socket-server.ts';

interface RoomEvent {
  rooms: string[];
  name: string;
  payload: object;
}

const RELAY_EVENT_NAME = 'relay';

function emitLocally(io: SocketServer, { rooms, name, payload }: RoomEvent): void {
  io.local.to(rooms).emit(name, payload);
}

/**
 * Like `io.to(rooms).emit`, for events whose latency matters: that call serves this process's own
 * sockets only after the adapter's round trip to PostgreSQL.
 */
export function emitLocallyFirst(io: SocketServer, event: RoomEvent): void {
  emitLocally(io, event);
  io.serverSideEmit(RELAY_EVENT_NAME, event);
}

/** Delivers what the other processes pass to `emitLocallyFirst`. */
export function addRelayListener(io: SocketServer): void {
  io.on(RELAY_EVENT_NAME, (event: RoomEvent) => emitLocally(io, event));
}
