import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import supertest from 'supertest';
import { inject, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { queryRows } from '../../src/database/query.ts';
import { startTcpProxy } from './tcp-proxy.ts';
import { waitUntil } from './wait.ts';

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'mirqat-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

/** Runs an entry point with only `environment` and PATH, at most until the test ends. */
export function spawnProcess(environment, entryPoint = 'src/main.ts') {
  // The process leads its own group, so that `kill` also ends the ffmpeg that it started.
  const child = spawn(process.execPath, ['--import', 'tsx', entryPoint], {
    env: { PATH: process.env.PATH, ...environment },
    detached: true,
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const exitCode = once(child, 'close').then(([code]) => code);
  const isRunning = () => child.exitCode === null && child.signalCode === null;
  const kill = async () => {
    if (isRunning()) process.kill(-child.pid, 'SIGKILL');
    await exitCode;
  };
  onTestFinished(kill);

  const getLogEntries = () =>
    output.stdout
      .split('\n')
      .slice(0, -1)
      .map((line) => JSON.parse(line));
  return {
    output,
    exitCode,
    isRunning,
    kill,
    /** Sends SIGTERM and returns the exit code. */
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
    waitForLogEntry: (predicate) =>
      waitUntil(() => {
        const entry = getLogEntries().find(predicate);
        if (!entry && !isRunning()) throw new Error(`Exited: ${output.stdout}${output.stderr}`);
        return entry;
      }),
  };
}

/**
 * A database and a media directory for production processes, until the test ends. It can be passed
 * to the factories as their `server`. `url` leads to the API process that started last.
 */
export async function createDeployment({ isMigrated = true } = {}) {
  const databaseUrl = await createTemporaryDatabase(isMigrated ? inject('templateUrl') : undefined);
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 3 });
  onTestFinished(async () => {
    // Dropping the database ends connections that are still closing.
    await pool.on('error', () => {}).end();
    await dropDatabase(databaseUrl);
  });
  const config = {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '4',
    MEDIA_DIRECTORY: await createTemporaryDirectory(),
    SIGNING_SECRET: 'signing-secret-of-the-test-deployment',
    TRUSTED_PROXY_COUNT: '0',
    LISTEN_ADDRESS: '127.0.0.1',
    PORT: '0',
    WHATSAPP_BASE_URL: `http://127.0.0.1:${(await startTcpProxy()).port}`,
    WHATSAPP_ACCESS_TOKEN: 'whatsapp-access-token',
    WHATSAPP_PHONE_NUMBER_ID: '1055',
    WHATSAPP_TEMPLATE_NAME: 'sign_in_code',
  };
  const apiProxy = await startTcpProxy();
  const url = `http://127.0.0.1:${apiProxy.port}`;

  return {
    url,
    apiProxy,
    context: { pool, config },
    guest: supertest(url),
    query: (text, values?) => queryRows(pool, text, values),
    /** Starts a process and waits until it is ready. */
    async startProcess(environment = {}) {
      const serverProcess = spawnProcess({ ...config, ...environment });
      const { port } = await serverProcess.waitForLogEntry(({ msg }) => msg === 'Server started');
      if (port) apiProxy.connect({ host: '127.0.0.1', port });
      return { ...serverProcess, url: port && `http://127.0.0.1:${port}` };
    },
  };
}
