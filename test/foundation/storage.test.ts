import { Collection, deleteUserRecords } from '@/lib/storage/collection';
import { getDatabase, openDatabase } from '@/lib/storage/database';
import { MIGRATIONS } from '@/lib/storage/migrations';

const notes = new Collection('notes');

test("one user's records are invisible to another", async () => {
  await notes.put('a', 'key', 'private');
  expect(await notes.list('b')).toEqual([]);
});

test('updating a record keeps its position in the list', async () => {
  await notes.put('a', 'z', 'first');
  await notes.put('a', 'y', 'second');
  await notes.put('a', 'z', 'first, updated');
  expect(await notes.list('a')).toEqual(['first, updated', 'second']);
});

test('of two overlapping writes, the later one stands', async () => {
  await Promise.all([notes.put('a', 'key', 1), notes.put('a', 'key', 2)]);
  expect(await notes.get('a', 'key')).toBe(2);
});

test('trimming keeps the most recent records', async () => {
  for (const value of [1, 2, 3]) await notes.put('a', `key-${value}`, value);
  await notes.trim('a', 2);
  expect(await notes.list('a')).toEqual([2, 3]);
});

test("deleting a user's records keeps the other users'", async () => {
  await notes.put('a', 'key', 1);
  await notes.put('b', 'key', 2);
  await deleteUserRecords('a');
  expect([await notes.list('a'), await notes.list('b')]).toEqual([[], [2]]);
});

test('reopening the database keeps its records', async () => {
  await notes.put('a', 'key', { text: 'مرحبا' });
  await openDatabase();
  expect(await notes.get('a', 'key')).toEqual({ text: 'مرحبا' });
});

test('opening the database again, as a retried launch does, reuses its handle', async () => {
  const database = getDatabase();
  await openDatabase();
  expect(getDatabase()).toBe(database);
});

test('the database records how many migrations it has applied', async () => {
  const row = await getDatabase().getFirstAsync('PRAGMA user_version');
  expect(row.user_version).toBe(MIGRATIONS.length);
});
