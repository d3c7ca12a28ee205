import path from 'node:path';
import { Logger as WorkerLogger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { connectToDatabase } from './connect.ts';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

/** Applies pending migrations. Processes that start together wait on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectToDatabase(databaseUrl);
  try {
    // Held until the connection closes, so that it covers graphile-worker's migrations too.
    await client.query("SELECT pg_advisory_lock(hashtext('migrations'))");
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      noLock: true,
      singleTransaction: true,
      log: () => {},
    });
    await runMigrations({
      connectionString: databaseUrl,
      logger: new WorkerLogger(() => () => {}),
    });
  } finally {
    await client.end();
  }
}
