import { expect, test } from 'vitest';
import { convertToApiError } from '../../src/http/errors.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

test('a transaction that PostgreSQL aborts to end a deadlock is a retryable 503', async () => {
  const error = await server
    .query('DO $$ BEGIN RAISE deadlock_detected; END $$')
    .catch((cause) => cause);
  expect(convertToApiError(error)).toMatchObject({ status: 503, code: 'service_unavailable' });
});
