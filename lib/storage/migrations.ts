/**
 * The SQLite migrations. `PRAGMA user_version` counts those applied. Never edit a released entry:
 * to change a table or the JSON shape of a collection, append one.
 */
export const MIGRATIONS = [
  `CREATE TABLE records (
    user_id TEXT NOT NULL,
    collection TEXT NOT NULL,
    key TEXT NOT NULL,
    value TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    PRIMARY KEY (user_id, collection, key)
  )`,
];
