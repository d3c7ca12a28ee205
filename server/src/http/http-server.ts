import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Config } from '../config.ts';
import { StartupError } from '../startup-error.ts';

// Node's default of 5 minutes would cut off a 10 MiB part on an uplink below 35 kB/s.
const REQUEST_TIMEOUT_MS = 30 * 60_000;
// Above the 60 s of common proxies, so a proxy never reuses a connection that is being closed.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export function createHttpServer(listener: RequestListener): Server {
  return createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    listener,
  );
}

/** Returns the port, which the system chooses if PORT is 0. */
export async function startListening(server: Server, config: Config): Promise<number> {
  const { PORT: port, LISTEN_ADDRESS: host } = config;
  try {
    await once(server.listen({ port, host }), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that uses it, or set PORT.`
        : `Cannot listen on port ${port} (${code}). Check PORT and LISTEN_ADDRESS.`,
    );
  }
  return (server.address() as AddressInfo).port;
}
