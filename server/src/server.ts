import type { Server as HttpServer } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import type { RequestHandler } from 'express';
import { createApp } from './app.ts';
import type { Context } from './context.ts';
import { migrateDatabase } from './database/migrate.ts';
import { closePool, createPool } from './database/pool.ts';
import { features, jobs } from './features/index.ts';
import { createHttpServer, startListening } from './http/http-server.ts';
import { groupJobs, startWorker, type Worker } from './jobs/worker.ts';
import { assertFfmpegInstalled, prepareMediaDirectory } from './prerequisites.ts';
import { createSocketServer } from './realtime/socket-server.ts';

const IDLE_CHECK_INTERVAL_MS = 100;

export interface ServerOptions extends Omit<Context, 'pool' | 'io'> {
  middleware?: RequestHandler;
}

export interface RunningServer {
  context: Context;
  /** Undefined in a worker process. */
  port: number | undefined;
  /** Undefined in an API process. */
  worker: Worker | undefined;
  /** Refuses new work, and waits up to SHUTDOWN_TIMEOUT_SEC for running requests and jobs. */
  stop(): Promise<void>;
}

function createApi(context: Context, middleware?: RequestHandler): HttpServer {
  const httpServer = createHttpServer(createApp(context, middleware));
  context.io.attach(httpServer);
  for (const feature of features) feature.addSocketEvents?.(context);
  return httpServer;
}

async function stopServer(context: Context, api?: HttpServer, worker?: Worker): Promise<void> {
  const { config, io, logger, pool } = context;
  // `io.close` closes the HTTP server too, and throws if none is attached.
  const stopped = Promise.all([api ? io.close() : io.sockets.adapter.close(), worker?.stop()])
    .then(() => closePool(pool))
    .then(() => 'stopped');
  const timedOut = setTimeout(config.SHUTDOWN_TIMEOUT_SEC * 1000, 'timed_out', { ref: false });
  // A keep-alive connection stays open after its last reply unless it is closed as idle.
  const idleTimer = setInterval(() => api?.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);

  const outcome = await Promise.race([stopped, timedOut]).finally(() => clearInterval(idleTimer));
  if (outcome === 'timed_out') {
    logger.warn({ timeoutSec: config.SHUTDOWN_TIMEOUT_SEC }, 'Shutdown timed out');
    api?.closeAllConnections();
  }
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
  await prepareMediaDirectory(config.MEDIA_DIRECTORY);
  await migrateDatabase(config.DATABASE_URL);

  const jobGroups = runsWorker ? groupJobs(jobs) : [];
  // The Socket.IO adapter and each job group hold one connection for LISTEN.
  const pool = createPool(config, logger, { listenerCount: 1 + jobGroups.length });
  const context: Context = { ...options, pool, io: createSocketServer(pool, logger) };
  const api = runsApi ? createApi(context, middleware) : undefined;
  const port = api && (await startListening(api, config));
  const worker = runsWorker ? await startWorker(context, jobGroups) : undefined;
  return { context, port, worker, stop: () => stopServer(context, api, worker) };
}
