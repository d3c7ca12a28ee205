import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createEmptyLecture, selectLecture, uploadFile } from '../media/support.ts';
import { createStudent } from '../support/factories.ts';
import { createDeployment } from '../support/processes.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { lockUser, prepareSlowEncode } from '../support/stalls.ts';
import { waitUntil } from '../support/wait.ts';

// Longer than a test may take, so a process that waits for its timeout fails the test.
const NO_TIMEOUT = { SHUTDOWN_TIMEOUT_SEC: '3600' };

test('a running request is answered, and its keep-alive connection is then closed', async () => {
  const deployment = await createDeployment();
  const api = await deployment.startProcess(NO_TIMEOUT);
  const student = await createStudent(deployment);
  const agent = new Agent({ keepAlive: true });
  onTestFinished(() => agent.destroy());
  const lock = await lockUser(deployment, student);
  const status = student.api
    .patch('/me')
    .agent(agent)
    .send({ theme: 'night' })
    .then((response) => response.status);
  await lock.waitForBlockedStatement();

  const exitCode = api.stop();
  await api.waitForLogEntry(({ msg }) => msg === 'Server stopping');
  await lock.release();

  expect(await status).toBe(200);
  expect(await exitCode).toBe(0);
});

test('sockets are closed in a way that makes phones reconnect', async () => {
  const deployment = await createDeployment();
  const api = await deployment.startProcess({ ...NO_TIMEOUT, PROCESS_ROLE: 'api' });
  const socket = await connectSocket(deployment, await createStudent(deployment));
  const reason = waitForEvent(socket, 'disconnect');

  expect(await api.stop()).toBe(0);
  // socket.io-client does not reconnect after "io server disconnect".
  expect(await reason).toBe('transport close');
});

test('a client that never sends its body holds the process only until the timeout', async () => {
  const deployment = await createDeployment();
  const api = await deployment.startProcess({ SHUTDOWN_TIMEOUT_SEC: '1', PROCESS_ROLE: 'api' });
  const stalledRequest = request(`${api.url}/auth/send-code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'Content-Length': 30, Expect: '100-continue' },
  });
  await once(stalledRequest, 'continue');
  const failure = once(stalledRequest, 'error');

  expect(await api.stop()).toBe(0);
  expect(await failure).toMatchObject([{ code: 'ECONNRESET' }]);
});

test('a stopping worker aborts its encode, and the next worker finishes it', async () => {
  const deployment = await createDeployment();
  const { clip, PATH, waitForEncode } = await prepareSlowEncode();
  const [worker] = await Promise.all([
    deployment.startProcess({ ...NO_TIMEOUT, PROCESS_ROLE: 'worker', PATH }),
    deployment.startProcess({ PROCESS_ROLE: 'api' }),
  ]);
  const { teacher, lecture } = await createEmptyLecture(deployment);
  await uploadFile(teacher, 'lecture', lecture, clip);
  await waitForEncode();

  expect(await worker.stop()).toBe(0);
  expect(await selectLecture(deployment, lecture)).toMatchObject({ status: 'processing' });

  await deployment.startProcess({ PROCESS_ROLE: 'worker' });
  await waitUntil(async () => (await selectLecture(deployment, lecture)).status !== 'processing');
  expect(await selectLecture(deployment, lecture)).toMatchObject({ status: 'ready' });
});

test('a process whose worker ends exits with 1', async () => {
  const deployment = await createDeployment();
  const server = await deployment.startProcess();

  // graphile-worker stops when a newer version announces an incompatible schema.
  await waitUntil(async () => {
    await deployment.query(`SELECT pg_notify('worker:migrate', '{"breaking": true}')`);
    return !server.isRunning();
  });

  expect(await server.exitCode).toBe(1);
  expect(server.output.stdout).toContain('The worker ended unexpectedly');
});
