import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import pg from 'pg';
import { connectToDatabase } from '../src/database/connect.ts';

const ENV_FILE = path.join(import.meta.dirname, '../.env');
const LOCAL_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/mirqat_dev';

/** DATABASE_URL from the environment or server/.env, else the local default. */
export function getDevDatabaseUrl(): string {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  return process.env.DATABASE_URL ?? LOCAL_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function runMaintenanceStatement(
  databaseUrl: string,
  text: string,
  values?: unknown[],
): Promise<pg.QueryResult> {
  const client = await connectToDatabase(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceStatement(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount) return;
  await runMaintenanceStatement(
    databaseUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8'
     TEMPLATE ${pg.escapeIdentifier(templateName)}`,
  );
}

/** Creates a randomly named database beside the dev one, empty or as a copy of `templateUrl`. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const name = `mirqat_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabaseIfMissing(databaseUrl, templateUrl && getDatabaseName(templateUrl));
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceStatement(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
