import { expect, test } from 'vitest';
import { startTestServer } from '../support/test-server.ts';
import { runJob } from './support.ts';

const server = await startTestServer();
const job = { name: 'delete_expired_rows' };

test('only expired rate limits are deleted', async () => {
  await server.query("INSERT INTO rate_limits VALUES ('expired', 1, $1), ('active', 1, $2)", [
    Date.now() - 1000,
    Date.now() + 3_600_000,
  ]);
  await runJob(server, job);
  expect(await server.query('SELECT key FROM rate_limits')).toEqual([{ key: 'active' }]);
});

test('only sign-in codes that expired over an hour ago are deleted', async () => {
  await server.query(
    `INSERT INTO sign_in_codes (phone_hash, code_hash, expires_at)
     VALUES ('old', '', now() - interval '61 minutes'), ('recent', '', now())`,
  );
  await runJob(server, job);
  expect(await server.query('SELECT phone_hash FROM sign_in_codes')).toEqual([
    { phone_hash: 'recent' },
  ]);
});
