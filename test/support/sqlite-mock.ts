import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

let database;

/** The part of expo-sqlite that the app uses, on real SQLite in memory. Reopening keeps the data. */
export async function openDatabaseAsync() {
  database ??= new (await initSqlJs()).Database();

  async function getAllAsync(statement, values = []) {
    const [result] = database.exec(statement, values);
    return (result?.values ?? []).map((row) =>
      Object.fromEntries(result.columns.map((column, index) => [column, row[index]])),
    );
  }

  return {
    getAllAsync,
    getFirstAsync: async (statement, values) => (await getAllAsync(statement, values))[0] ?? null,
    runAsync: async (statement, values) => void database.run(statement, values),
    execAsync: async (statement) => void database.exec(statement),
    withTransactionAsync: (task) => task(),
  };
}
