import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import type { RequestHandler } from 'express';
import { createApp } from './app.ts';
import type { Context } from './context.ts';
import { migrateDatabase } from './database/migrate.ts';
import { createPool } from './database/pool.ts';
import { features, jobs } from './features/index.ts';
import { startWorker } from './jobs/worker.ts';
import { createSocketServer } from './realtime/socket-server.ts';
import { StartupError } from './startup-error.ts';

// Node's default of 5 minutes would cut off a 10 MiB part on an uplink below 35 kB/s.
const REQUEST_TIMEOUT_MS = 30 * 60_000;

export interface ServerOptions extends Omit<Context, 'pool' | 'io'> {
  middleware?: RequestHandler;
}

export interface RunningServer {
  context: Context;
  /** Undefined in a worker process. */
  port: number | undefined;
  stop(): Promise<void>;
}

async function assertFfmpegInstalled(): Promise<void> {
  for (const program of ['ffmpeg', 'ffprobe']) {
    await promisify(execFile)(program, ['-version']).catch(() => {
      throw new StartupError(`${program} was not found. Install ffmpeg and add it to PATH.`);
    });
  }
}

async function startApi(context: Context, middleware?: RequestHandler): Promise<number> {
  const httpServer = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS },
    createApp(context, middleware),
  );
  context.io.attach(httpServer);
  for (const feature of features) feature.addSocketEvents?.(context);

  const port = context.config.PORT;
  await once(httpServer.listen(port), 'listening').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new StartupError(`Port ${port} is in use. Stop the program that uses it, or set PORT.`);
  });
  return (httpServer.address() as AddressInfo).port;
}

/** Migrates the database, then starts the API, the worker or both, as PROCESS_ROLE says. */
export async function startServer({
  middleware,
  ...options
}: ServerOptions): Promise<RunningServer> {
  const { config, logger } = options;
  const runsApi = config.PROCESS_ROLE !== 'worker';
  const runsWorker = config.PROCESS_ROLE !== 'api';

  if (runsWorker) await assertFfmpegInstalled();
  await mkdir(config.MEDIA_DIRECTORY, { recursive: true });
  await migrateDatabase(config.DATABASE_URL);

  const pool = createPool(config, logger);
  const context: Context = { ...options, pool, io: createSocketServer(pool, logger) };
  const port = runsApi ? await startApi(context, middleware) : undefined;
  const stopWorker = runsWorker ? await startWorker(context, jobs) : undefined;

  const stop = async (): Promise<void> => {
    await stopWorker?.();
    await context.io.close();
    await pool.end();
  };
  return { context, port, stop };
}
