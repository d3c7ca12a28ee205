import pg from 'pg';

/** The pool, or the client of an open transaction. */
export type Database = pg.Pool | pg.PoolClient;

const { builtins, getTypeParser } = pg.types;
const parseTimestamp: (text: string) => Date = getTypeParser(builtins.TIMESTAMPTZ);
const UTC_TIMESTAMP = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)(?:\.(\d{1,3})\d*)?\+00$/;

/** The pool's sessions use UTC, whose timestamps convert without the cost of a Date. */
function convertToIsoString(timestamp: string): string {
  const match = UTC_TIMESTAMP.exec(timestamp);
  if (!match) return parseTimestamp(timestamp).toISOString();
  const [, date, time, milliseconds = ''] = match;
  return `${date}T${time}.${milliseconds.padEnd(3, '0')}Z`;
}

// Rows hold JSON-ready values: bigint and numeric as numbers, timestamps as ISO 8601 strings.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);
types.setTypeParser(builtins.TIMESTAMPTZ, convertToIsoString);

const statementNames = new Map<string, string>();

function getStatementName(text: string): string {
  let name = statementNames.get(text);
  if (!name) {
    name = `statement_${statementNames.size}`;
    statementNames.set(text, name);
  }
  return name;
}

/** Runs `text` as a named prepared statement, so `text` must never contain request values. */
function runStatement<Row extends object>(
  database: Database,
  text: string,
  values: unknown[],
): Promise<pg.QueryResult<Row>> {
  return database.query<Row>({ name: getStatementName(text), text, values, types });
}

export async function queryRows<Row extends object>(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  return (await runStatement<Row>(database, text, values)).rows;
}

export async function queryOptionalRow<Row extends object>(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row | undefined> {
  return (await runStatement<Row>(database, text, values)).rows[0];
}

export async function queryRow<Row extends object>(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, text, values);
  if (!row) throw new Error(`Statement returned 0 rows, expected 1: ${text}`);
  return row;
}

/** Runs a statement and returns the number of rows that it affected. */
export async function executeStatement(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<number> {
  return (await runStatement(database, text, values)).rowCount ?? 0;
}
