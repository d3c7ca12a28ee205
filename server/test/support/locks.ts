import { onTestFinished } from 'vitest';
import { waitUntil } from './wait.ts';

/** Runs `statement` in a transaction that stays open until the returned function is called. */
export async function holdLock(server, statement, values) {
  const client = await server.context.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN');
  await client.query(statement, values);
  return () => client.query('COMMIT');
}

/** Waits until `connectionCount` connections to the server's database are waiting for a lock. */
export function waitUntilBlocked(server, connectionCount) {
  return waitUntil(async () => {
    const rows = await server.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return rows.length === connectionCount;
  });
}
