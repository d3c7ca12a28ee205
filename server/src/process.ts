import type { Logger } from 'pino';
import { isConnectionError } from './database/connection-error.ts';
import type { RunningServer } from './server.ts';
import { StartupError } from './startup-error.ts';

function handleUncaughtErrors(logger: Logger): void {
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'Uncaught error');
    process.exit(1);
  });
  process.on('unhandledRejection', (error) => {
    // graphile-worker does not await the statement that records a job's result. If an outage
    // fails that statement, the job stays locked until it is recovered.
    if (!isConnectionError(error)) throw error;
    logger.warn({ err: error }, 'A background statement lost its PostgreSQL connection');
  });
}

function waitForSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

/**
 * Runs an entry point until SIGINT or SIGTERM, and exits with 0. Exits with 1 if the start fails
 * or the worker ends, so that no process passes the health check while its jobs pile up.
 */
export async function runProcess(start: () => Promise<RunningServer>): Promise<never> {
  const server = await start().catch((error: unknown) => {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  });
  const { logger } = server.context;
  handleUncaughtErrors(logger);

  const signal = await (server.worker
    ? Promise.race([waitForSignal(), server.worker.ended])
    : waitForSignal());
  if (signal) logger.info({ signal }, 'Server stopping');
  else logger.fatal('The worker ended unexpectedly');
  await server.stop();
  process.exit(signal ? 0 : 1);
}
