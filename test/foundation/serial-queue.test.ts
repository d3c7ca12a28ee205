import { createSerialQueue } from '@/lib/serial-queue';

test('a task starts only after the previous one has finished', async () => {
  const runSerially = createSerialQueue();
  const events = [];
  const createTask = (name) => async () => {
    events.push(`start ${name}`);
    await Promise.resolve();
    events.push(`end ${name}`);
  };
  await Promise.all([runSerially(createTask('A')), runSerially(createTask('B'))]);
  expect(events).toEqual(['start A', 'end A', 'start B', 'end B']);
});

test('a rejection reaches only its own caller', async () => {
  const runSerially = createSerialQueue();
  const firstResult = runSerially(() => Promise.reject(new Error('Failed')));
  const secondResult = runSerially(async () => 'value');
  await expect(firstResult).rejects.toThrow('Failed');
  await expect(secondResult).resolves.toBe('value');
});
