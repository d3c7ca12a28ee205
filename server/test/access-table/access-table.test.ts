import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { createStudent } from '../support/factories.ts';
import { connectSocket } from '../support/sockets.ts';
import { startTestServer } from '../support/test-server.ts';
import { createFixture } from './fixture.ts';
import { findOperation } from './operations.ts';
import { REQUEST_BUILDERS } from './requests.ts';
import { ACCESS_TABLE, ROLES } from './table.ts';

// The success of these for one role would change the result for the next.
const SINGLE_USE_ROWS = ['deleteMe', 'redeemCode'];

const server = await startTestServer();
const readOnlyFixture = await createFixture(server);

async function listSocketEventNames() {
  const client = await connectSocket(server, await createStudent(server));
  const socket = server.context.io.sockets.sockets.get(client.id);
  return socket.eventNames().filter((name) => name !== 'error');
}

test('the table has a row for every OpenAPI operation and socket event', async () => {
  const { paths } = JSON.parse(await readFile('openapi.json', 'utf8'));
  const operationIds = Object.values(paths).flatMap((methods) =>
    Object.values(methods).map((operation) => operation.operationId),
  );
  const rowNames = Object.keys(ACCESS_TABLE).filter((rowName) => !rowName.includes('/'));
  expect(rowNames.sort()).toEqual([...operationIds, ...(await listSocketEventNames())].sort());
});

test.each(Object.entries(ACCESS_TABLE))('%s', async (rowName, statuses) => {
  const operation = findOperation(rowName);
  const isReadOnly = operation.route?.method === 'get' && !rowName.endsWith('/unpublished');
  let fixture = isReadOnly ? readOnlyFixture : await createFixture(server);

  const actualStatuses = {};
  for (const role of ROLES) {
    const user = fixture.users[role];
    const request = await REQUEST_BUILDERS[rowName](fixture, user);
    const { status } = await operation.send(server, user, request);
    actualStatuses[role] = status;
    if (status < 300 && SINGLE_USE_ROWS.includes(rowName)) fixture = await createFixture(server);
  }

  const expectedStatuses = Object.fromEntries(ROLES.map((role, index) => [role, statuses[index]]));
  expect(actualStatuses).toEqual(expectedStatuses);
});
