import fc from 'fast-check';
import { expect, test } from 'vitest';
import { queryRow } from '../../src/database/query.ts';
import { runInTransaction } from '../../src/database/transaction.ts';
import { startTestServer } from '../support/test-server.ts';

const { pool } = (await startTestServer()).context;

async function selectTimestamp(database, timestamp) {
  return (await queryRow<{ time: string }>(database, 'SELECT $1::timestamptz AS time', [timestamp]))
    .time;
}

test('a timestamp is read as the ISO string that was written', async () => {
  const dates = fc.date({ min: new Date(0), max: new Date('2200-01-01'), noInvalidDate: true });
  const property = fc.asyncProperty(dates, async (date) => {
    expect(await selectTimestamp(pool, date.toISOString())).toBe(date.toISOString());
  });
  await fc.assert(property);
});

test('microseconds are cut to milliseconds', async () => {
  expect(await selectTimestamp(pool, '2026-03-01T10:00:00.123987Z')).toBe(
    '2026-03-01T10:00:00.123Z',
  );
});

test('a timestamp is read in UTC from a session in another time zone', async () => {
  const timestamp = await runInTransaction(pool, async (client) => {
    await client.query("SET LOCAL timezone = 'Asia/Baghdad'");
    return selectTimestamp(client, '2026-03-01T10:00:00Z');
  });
  expect(timestamp).toBe('2026-03-01T10:00:00.000Z');
});
