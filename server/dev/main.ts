import { runProcess } from '../src/process.ts';
import { getDevDatabaseUrl } from './databases.ts';
import { startDevServer } from './dev-server.ts';

await runProcess(() => {
  const databaseUrl = getDevDatabaseUrl();
  return startDevServer({ ...process.env, DATABASE_URL: databaseUrl });
});
