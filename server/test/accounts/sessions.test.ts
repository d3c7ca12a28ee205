import { expect, onTestFinished, test, vi } from 'vitest';
import { startServer } from '../../src/server.ts';
import { addDevice, createStudent, generatePhone } from '../support/factories.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { startTestServer } from '../support/test-server.ts';
import { findTablesContaining, getMe, signIn } from './support.ts';

const server = await startTestServer();

test('the token is stored only as a hash', async () => {
  const { token } = await signIn(server);
  expect(await findTablesContaining(server, token)).toEqual([]);
});

test('signing in again on the same installId ends the older session and its sockets', async () => {
  const student = await createStudent(server);
  const disconnection = waitForEvent(await connectSocket(server, student), 'disconnect');
  await signIn(server, student.phone, { installId: student.installId });
  await getMe(server, student.token).expect(401);
  expect(await disconnection).toBe('io server disconnect');
});

test('a sign-in without an installId is a new device', async () => {
  const phone = generatePhone();
  const { token } = await signIn(server, phone, { installId: undefined });
  await signIn(server, phone, { installId: undefined });
  await getMe(server, token).expect(200);
});

test("another user's sign-in on the same installId ends no session", async () => {
  const student = await createStudent(server);
  await signIn(server, generatePhone(), { installId: student.installId });
  await getMe(server, student.token).expect(200);
});

test('signing out ends only that session', async () => {
  const student = await createStudent(server);
  const otherDevice = await addDevice(server, student);
  await student.api.post('/auth/sign-out').expect(204);
  await getMe(server, student.token).expect(401);
  await getMe(server, otherDevice.token).expect(200);
});

test("signing out closes the session's socket on another process", async () => {
  const otherServer = await startServer(server.context);
  onTestFinished(() => otherServer.stop());
  const student = await createStudent(server);
  const socket = await connectSocket({ url: `http://127.0.0.1:${otherServer.port}` }, student);
  // The adapter starts listening in the background.
  await vi.waitUntil(async () => (await otherServer.context.io.of('/').adapter.serverCount()) > 1, {
    timeout: 30_000,
  });
  const disconnection = waitForEvent(socket, 'disconnect');
  await student.api.post('/auth/sign-out').expect(204);
  expect(await disconnection).toBe('io server disconnect');
});
