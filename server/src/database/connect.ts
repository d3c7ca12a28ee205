import pg from 'pg';
import { StartupError } from '../startup-error.ts';

/** Opens one connection for start-up work, or throws a StartupError that says what to check. */
export async function connectToDatabase(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}" ` +
        `(${message || code}). Start PostgreSQL, or set DATABASE_URL in the environment or in ` +
        'server/.env, for example postgres://user:password@localhost:5432/mirqat.',
    );
  }
}
