import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config.ts';

const CONNECTION_TIMEOUT_MS = 10_000;
const DRAIN_CHECK_INTERVAL_MS = 10;

/** `listenerCount` connections are held for LISTEN, so they come on top of DATABASE_POOL_SIZE. */
export function createPool(config: Config, logger: Logger, { listenerCount = 0 } = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE + listenerCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Without TCP probes, a LISTEN connection never notices that the database's host has gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    // Compiling a query costs more than any of these short queries saves. The default page cost
    // assumes a spinning disk, and would turn short index lookups into table scans.
    options: '-c timezone=UTC -c jit=off -c random_page_cost=1.1',
  });
  const logConnectionError = (error: Error): void => {
    logger.warn({ reason: error.message }, 'PostgreSQL connection lost');
  };
  pool.on('error', logConnectionError);
  // A checked-out client without an error listener crashes the process when its socket closes.
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/**
 * Waits for every statement, then closes the connections. `pool.end` alone drops statements that
 * still wait for a connection, such as the one with which graphile-worker unlocks its last job.
 */
export async function closePool(pool: pg.Pool): Promise<void> {
  while (pool.waitingCount > 0) await setTimeout(DRAIN_CHECK_INTERVAL_MS);
  await pool.end();
}
