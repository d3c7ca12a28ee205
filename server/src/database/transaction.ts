import type { Pool, PoolClient } from 'pg';

/** Commits when `callback` resolves and rolls back when it rejects. */
export async function runInTransaction<Result>(
  pool: Pool,
  callback: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let rollbackError: Error | undefined;
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch((cause: Error) => (rollbackError = cause));
    throw error;
  } finally {
    // Passing an error destroys the client instead of returning it to the pool.
    client.release(rollbackError);
  }
}
