import { afterAll, describe, expect, it } from 'vitest';
import { startServer } from '../../src/server.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { startTestServer } from '../support/test-server.ts';
import { createChat, joinThread, sendMessage } from './support.ts';

const LISTENERS_SQL = `
  SELECT pid FROM pg_stat_activity
  WHERE datname = current_database() AND query LIKE 'LISTEN%' AND state = 'idle'`;
const RECONNECTION_TIMEOUT_MS = 20_000;

// The servers share nothing but the database, as two processes do.
const firstServer = await startTestServer();
const { config, logger, codeSender } = firstServer.context;
const secondServer = await startServer({ config, logger, codeSender });
afterAll(() => secondServer.stop());

async function waitForListeners() {
  await expect
    .poll(() => firstServer.query(LISTENERS_SQL), { timeout: RECONNECTION_TIMEOUT_MS })
    .toHaveLength(2);
}

/** The student is connected to the first server and the teacher to the second. */
async function createSplitChat() {
  const { teacher, thread, studentSocket } = await createChat(firstServer);
  const url = `http://127.0.0.1:${secondServer.port}`;
  const teacherSocket = await connectSocket({ url }, teacher);
  await waitForListeners();
  return { thread, studentSocket, teacherSocket };
}

async function dropConnections() {
  await firstServer.query(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
     WHERE datname = current_database() AND pid <> pg_backend_pid()`,
  );
  await waitForListeners();
}

describe('two servers on one database', () => {
  it('deliver a message from one to a client of the other', async () => {
    const { thread, studentSocket, teacherSocket } = await createSplitChat();
    const arrival = waitForEvent(teacherSocket, 'message:new');
    const message = await sendMessage(studentSocket, thread);
    expect(await arrival).toEqual(message);
  });

  it.each([
    ['Arabic letters', 'م'],
    ['emoji, which exceed the NOTIFY limit', '😀'],
  ])('deliver 2,000 %s', async (_name, character) => {
    const { thread, studentSocket, teacherSocket } = await createSplitChat();
    const text = character.repeat(2000);
    const arrival = waitForEvent(teacherSocket, 'message:new');
    await sendMessage(studentSocket, thread, { text });
    expect((await arrival).text).toBe(text);
  });

  it('relay typing', async () => {
    const { thread, studentSocket, teacherSocket } = await createSplitChat();
    await joinThread(teacherSocket, thread);
    const arrival = waitForEvent(teacherSocket, 'typing');
    studentSocket.emit('typing', { threadId: thread.id });
    expect(await arrival).toEqual({ threadId: thread.id, isTyping: true });
  });

  it('resume delivery after PostgreSQL drops their connections', async () => {
    const { thread, studentSocket, teacherSocket } = await createSplitChat();
    await dropConnections();
    const arrival = waitForEvent(teacherSocket, 'message:new');
    const message = await sendMessage(studentSocket, thread);
    expect(await arrival).toEqual(message);
  });

  it('hold one pool client for the adapter after a dropped connection', async () => {
    await waitForListeners();
    await dropConnections();
    const { pool } = secondServer.context;
    await expect.poll(() => pool.totalCount - pool.idleCount).toBe(1);
  });
});
