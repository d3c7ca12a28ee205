import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { releaseLecture } from '../notifications/support.ts';
import { createClass, createStudent } from '../support/factories.ts';
import { createDeployment } from '../support/processes.ts';
import { connectSocket } from '../support/sockets.ts';
import { lockUser } from '../support/stalls.ts';
import { startTcpProxy } from '../support/tcp-proxy.ts';
import { waitUntil } from '../support/wait.ts';
import { selectNotifiedUserIds, waitForRecovery } from './support.ts';

/** Starts a process that reaches PostgreSQL through a proxy, which the test can cut. */
async function startBehindDatabaseProxy() {
  const deployment = await createDeployment();
  const databaseUrl = new URL(deployment.context.config.DATABASE_URL);
  const target = { host: databaseUrl.hostname, port: Number(databaseUrl.port || 5432) };
  const proxy = await startTcpProxy(target);
  databaseUrl.host = `127.0.0.1:${proxy.port}`;
  const server = await deployment.startProcess({
    DATABASE_URL: databaseUrl.href,
    JOB_HEARTBEAT_TIMEOUT_SEC: '2',
  });
  return {
    deployment,
    server,
    startOutage: proxy.disconnect,
    endOutage: () => proxy.connect(target),
  };
}

test('requests and socket events get a 503 during an outage, and succeed after it', async () => {
  const { deployment, startOutage, endOutage } = await startBehindDatabaseProxy();
  const student = await createStudent(deployment);
  const socket = await connectSocket(deployment, student);
  const leaveThread = () => socket.emitWithAck('thread:leave', { threadId: randomUUID() });

  startOutage();
  await deployment.guest.get('/health').expect(503);
  await deployment.guest.post('/auth/send-code').send({ phone: student.phone }).expect(503);
  const response = await student.api.get('/me').expect(503);
  expect(response.body.code).toBe('service_unavailable');
  expect(await leaveThread()).toMatchObject({ error: { code: 'service_unavailable' } });

  endOutage();
  await waitUntil(async () => (await deployment.guest.get('/health')).ok);
  await student.api.get('/me').expect(200);
  expect(await leaveThread()).toEqual({ data: null });
});

test('a job that an outage interrupts is finished afterwards by the same process', async () => {
  const { deployment, server, startOutage, endOutage } = await startBehindDatabaseProxy();
  const { course, student } = await createClass(deployment);
  const lock = await lockUser(deployment, student);
  const lecture = await releaseLecture(deployment, course);
  await lock.waitForBlockedStatement();

  startOutage();
  await server.waitForLogEntry(({ msg }) => msg.startsWith('A background statement lost'));
  await lock.release();
  endOutage();

  await waitForRecovery(deployment, async () => {
    return (await selectNotifiedUserIds(deployment, lecture)).length > 0;
  });
  expect(await selectNotifiedUserIds(deployment, lecture)).toEqual([student.id]);
  expect(await server.stop()).toBe(0);
});

test('a transaction whose connection is terminated gets a 503, and its retry succeeds', async () => {
  const deployment = await createDeployment();
  await deployment.startProcess({ PGAPPNAME: 'server_under_test' });
  const student = await createStudent(deployment);
  const lock = await lockUser(deployment, student);
  const status = student.api.delete('/me').then((response) => response.status);
  await lock.waitForBlockedStatement();

  await deployment.query(
    `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'server_under_test'`,
  );
  await lock.release();

  expect(await status).toBe(503);
  await waitUntil(async () => (await deployment.guest.get('/health')).ok);
  await student.api.delete('/me').expect(204);
});
