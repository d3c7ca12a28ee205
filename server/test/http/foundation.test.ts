import { expect, test } from 'vitest';
import { createStudent } from '../support/factories.ts';
import { connectSocket } from '../support/sockets.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

test('the health check succeeds when PostgreSQL answers', async () => {
  const response = await server.guest.get('/health');
  expect(response.status).toBe(200);
});

test('every reply carries a request id', async () => {
  const response = await server.guest.get('/health');
  expect(response.headers['x-request-id']).toMatch(/^[\da-f-]{36}$/);
});

test('an unknown route gets the common error format', async () => {
  const response = await server.guest.get('/unknown').expect(404);
  expect(response.body).toEqual({ code: 'not_found', message: 'No route for GET /unknown' });
});

test('a session token authenticates the socket handshake', async () => {
  const socket = await connectSocket(server, await createStudent(server));
  expect(socket.connected).toBe(true);
});

test('an unknown token is refused at the socket handshake', async () => {
  await expect(connectSocket(server, { token: 'unknown' })).rejects.toMatchObject({
    data: { code: 'unauthenticated' },
  });
});

test('a body that is not JSON is refused, whatever its content type', async () => {
  const student = await createStudent(server);
  const response = await student.api.post('/notifications/read').type('form').send('ids=1');
  expect(response.body.code).toBe('invalid_input');
});
