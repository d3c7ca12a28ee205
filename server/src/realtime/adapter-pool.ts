import type { Pool, PoolClient } from 'pg';

/**
 * The two methods of `pool` that the PostgreSQL adapter calls. The adapter never releases its
 * LISTEN client after a lost connection, so without this each loss would cost `pool` one slot.
 */
export function createAdapterPool(pool: Pool): Pool {
  const connect = async (): Promise<PoolClient> => {
    const client = await pool.connect();
    client.once('end', () => client.release(true));
    return client;
  };
  return { query: pool.query.bind(pool), connect } as Pool;
}
