import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { MIGRATIONS } from './migrations';

let database: SQLiteDatabase | undefined;

/** Opens the phone's database and applies the pending migrations. */
export async function openDatabase(): Promise<void> {
  // On Android, handles to one file share a connection, which closes when either is collected.
  const connection = (database ??= await openDatabaseAsync('mirqat.db'));
  await connection.execAsync('PRAGMA journal_mode = WAL');
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < (row?.user_version ?? 0)) continue;
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

export function getDatabase(): SQLiteDatabase {
  if (!database) throw new Error('getDatabase was called before openDatabase');
  return database;
}
