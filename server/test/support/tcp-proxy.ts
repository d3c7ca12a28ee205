import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** A loopback TCP proxy that lasts until the test ends. Without a target, it drops connections. */
export async function startTcpProxy(initialTarget?) {
  let target = initialTarget;
  const sockets = new Set();
  const server = createServer({ noDelay: true }, (socket) => {
    if (!target) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    const upstream = connect({ ...target, noDelay: true });
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const disconnect = () => {
    target = undefined;
    for (const socket of sockets) socket.destroy();
  };
  onTestFinished(() => {
    disconnect();
    server.close();
  });
  return {
    port: server.address().port,
    /** Forwards new connections to `nextTarget`, which has `host` and `port`. */
    connect: (nextTarget) => void (target = nextTarget),
    /** Drops every connection, and every new one until `connect`. */
    disconnect,
  };
}
