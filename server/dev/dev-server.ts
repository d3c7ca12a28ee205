import { pino } from 'pino';
import pretty from 'pino-pretty';
import type { Environment } from '../src/config.ts';
import { createLogger } from '../src/logger.ts';
import { type RunningServer, startServer } from '../src/server.ts';
import { createDatabaseIfMissing } from './databases.ts';
import { keepExistingData, loadDemoDataOnce } from './demo/load.ts';
import { parseDevConfig } from './dev-config.ts';
import { createDevRouter } from './dev-router.ts';
import { FakeCodeSender } from './fake-code-sender.ts';
import { FakePushSender } from './fake-push-sender.ts';

/** Starts the real server with the fake senders and the dev routes. */
export async function startDevServer(environment: Environment): Promise<RunningServer> {
  const config = parseDevConfig({ LOG_LEVEL: 'warn', ...environment });
  const logStream = pretty({ ignore: 'pid,hostname', singleLine: true });
  // The fakes print at every LOG_LEVEL: their log is how a developer reads a sign-in code.
  const devLogger = pino(logStream);
  const codeSender = new FakeCodeSender(devLogger);

  await createDatabaseIfMissing(config.DATABASE_URL);
  const server = await startServer({
    config,
    logger: createLogger(config.LOG_LEVEL, logStream),
    codeSender,
    pushSender: new FakePushSender(devLogger),
    middleware: createDevRouter(codeSender),
  });

  const { pool } = server.context;
  const url = `http://localhost:${server.port}`;
  if (environment.SEED_DEMO_DATA === 'false' || config.PROCESS_ROLE !== 'all') {
    await keepExistingData(pool);
  } else {
    devLogger.level = 'silent';
    await loadDemoDataOnce({ url, pool, codeSender });
    devLogger.level = 'info';
  }
  devLogger.info(server.port ? `API ready at ${url}` : 'Worker ready');
  return server;
}
