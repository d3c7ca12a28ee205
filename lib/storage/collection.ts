import { createSerialQueue } from '../serial-queue';
import { getDatabase } from './database';

/** The `userId` under which a guest's records are stored. */
export const GUEST_USER_ID = 'guest';

// runAsync takes several native calls, so two overlapping writes could finish in either order.
const enqueueWrite = createSerialQueue();

/**
 * JSON values in SQLite, by user and key. Every method takes the `userId`, so work that outlives a
 * sign-out cannot write into the next user's data.
 */
export class Collection<Value> {
  private readonly listeners = new Set<() => void>();

  constructor(readonly name: string) {}

  async get(userId: string, key: string): Promise<Value | undefined> {
    const row = await getDatabase().getFirstAsync<{ value: string }>(
      'SELECT value FROM records WHERE user_id = ? AND collection = ? AND key = ?',
      [userId, this.name, key],
    );
    return row ? JSON.parse(row.value) : undefined;
  }

  /** Returns the values in the order in which their keys were first stored. */
  async list(userId: string): Promise<Value[]> {
    const rows = await getDatabase().getAllAsync<{ value: string }>(
      'SELECT value FROM records WHERE user_id = ? AND collection = ? ORDER BY rowid',
      [userId, this.name],
    );
    return rows.map((row) => JSON.parse(row.value));
  }

  put(userId: string, key: string, value: Value): Promise<void> {
    return this.write(
      `INSERT INTO records (user_id, collection, key, value, updated_at) VALUES (?, ?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET value = excluded.value, updated_at = excluded.updated_at`,
      [userId, this.name, key, JSON.stringify(value), Date.now()],
    );
  }

  remove(userId: string, key: string): Promise<void> {
    return this.write('DELETE FROM records WHERE user_id = ? AND collection = ? AND key = ?', [
      userId,
      this.name,
      key,
    ]);
  }

  clear(userId: string): Promise<void> {
    return this.write('DELETE FROM records WHERE user_id = ? AND collection = ?', [
      userId,
      this.name,
    ]);
  }

  /** Keeps only the `recordCount` most recently written records. */
  trim(userId: string, recordCount: number): Promise<void> {
    return this.write(
      `DELETE FROM records WHERE rowid IN (
         SELECT rowid FROM records WHERE user_id = ? AND collection = ?
         ORDER BY updated_at DESC, rowid DESC LIMIT -1 OFFSET ?)`,
      [userId, this.name, recordCount],
    );
  }

  /** Calls `listener` after each write. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private async write(statement: string, values: (string | number)[]): Promise<void> {
    await enqueueWrite(() => getDatabase().runAsync(statement, values));
    for (const listener of this.listeners) listener();
  }
}

/** Deletes the user's records in every collection. */
export async function deleteUserRecords(userId: string): Promise<void> {
  await enqueueWrite(() =>
    getDatabase().runAsync('DELETE FROM records WHERE user_id = ?', [userId]),
  );
}
