import { runProcess } from '../src/process.ts';
import { getDevDatabaseUrl } from './databases.ts';
import { describeLogins } from './demo/load.ts';
import { startDevServer } from './dev-server.ts';

await runProcess(async () => {
  const databaseUrl = getDevDatabaseUrl();
  const server = await startDevServer({ ...process.env, DATABASE_URL: databaseUrl });
  const logins = await describeLogins(server.context.pool);
  // The app's launcher prints the logins itself, after the addresses.
  if (process.send) process.send(logins);
  else console.log(logins);
  return server;
});
