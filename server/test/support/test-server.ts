import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runOnce } from 'graphile-worker';
import { pino } from 'pino';
import supertest from 'supertest';
import { afterAll, inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { parseDevConfig } from '../../dev/dev-config.ts';
import { FakeCodeSender } from '../../dev/fake-code-sender.ts';
import { FakePushSender } from '../../dev/fake-push-sender.ts';
import { queryRows } from '../../src/database/query.ts';
import { jobs } from '../../src/features/index.ts';
import { createRunnerOptions } from '../../src/jobs/worker.ts';
import { startServer } from '../../src/server.ts';

/**
 * Starts the real server on its own database and media directory, until the test file ends.
 * Call it at the top level of a file. Jobs run only when the test calls `runJobs`.
 */
export async function startTestServer({ environment = {}, ...overrides } = {}) {
  const databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'mirqat-media-'));
  const logger = pino({ level: 'error' });
  const server = await startServer({
    config: parseDevConfig({
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      LISTEN_ADDRESS: '127.0.0.1',
      PORT: '0',
      PROCESS_ROLE: 'api',
      ...environment,
    }),
    logger,
    codeSender: new FakeCodeSender(logger),
    pushSender: new FakePushSender(logger),
    ...overrides,
  });
  afterAll(async () => {
    await server.stop();
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true });
  });

  const { context } = server;
  const url = `http://127.0.0.1:${server.port}`;
  return {
    url,
    context,
    /** Makes requests without a session. */
    guest: supertest(url),
    query: (text, values?) => queryRows(context.pool, text, values),
    /** Runs every job that is due, including the jobs that those enqueue. */
    runJobs: () => runOnce(createRunnerOptions(context, jobs)),
  };
}
