import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createFixture } from '../access-table/fixture.ts';
import { OPERATIONS } from '../access-table/operations.ts';
import { REQUEST_BUILDERS } from '../access-table/requests.ts';
import { ACCESS_TABLE, ROLES } from '../access-table/table.ts';
import { startTestServer } from '../support/test-server.ts';
import { FORGED_CURSORS, listFields, listInvalidValues, replaceValue } from './fields.ts';

const DEFAULT_MAX_BODY_BYTES = 100_000;
const LARGEST_BINARY_BODY_BYTES = 10 * 1024 ** 2;

const server = await startTestServer();
const sharedFixture = await createFixture(server);
const writableFixture = await createFixture(server);

// Refused requests may count against a rate limit, and the adapter cleans its table on a timer.
const tables = await server.query(
  `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
   WHERE schemaname IN ('public', 'graphile_worker')
     AND tablename NOT IN ('rate_limits', 'socket_io_attachments')`,
);
const CHECKSUMS_SQL = tables
  .map(({ name }) => `SELECT '${name}' AS name, sum(hashtext(row::text)) FROM ${name} row`)
  .join(' UNION ALL ');

async function readStoredState() {
  const { MEDIA_DIRECTORY } = server.context.config;
  const entries = await readdir(MEDIA_DIRECTORY, { recursive: true, withFileTypes: true });
  return {
    checksums: await server.query(`${CHECKSUMS_SQL} ORDER BY name`),
    fileCount: entries.filter((entry) => entry.isFile()).length,
  };
}

/** The operation's valid request, and a function that sends a request as a user who may. */
async function prepareRequest(operation, fixture = sharedFixture) {
  const statuses = ACCESS_TABLE[operation.name];
  const role = ['enrolled', 'owner'].find((name) => statuses[ROLES.indexOf(name)] < 300);
  const user = fixture.users[role];
  return {
    validRequest: await REQUEST_BUILDERS[operation.name](fixture, user),
    send: (request) => operation.send(server, user, request),
  };
}

function expectRefusal({ status, body }, description) {
  // A 401 or a 429 would mean that the input was never looked at.
  expect([400, 403, 404, 413], description).toContain(status);
  expect(body, description).toMatchObject({
    code: expect.any(String),
    message: expect.any(String),
  });
}

const operations = OPERATIONS.map((operation) => ({ ...operation, fields: listFields(operation) }));

describe('an invalid value in any field is refused and stores nothing', () => {
  test.for(operations.filter(({ fields }) => fields.length > 0))('$name', async (operation) => {
    const { validRequest, send } = await prepareRequest(operation);
    const stateBefore = await readStoredState();

    for (const field of operation.fields) {
      for (const invalidValue of listInvalidValues(field)) {
        const property = fc.asyncProperty(invalidValue, async (value) => {
          const response = await send(replaceValue(validRequest, field.path, value));
          expectRefusal(response, field.path.join('.'));
        });
        await fc.assert(property, { numRuns: 2, endOnFailure: true });
      }
    }

    expect(await readStoredState()).toEqual(stateBefore);
  });
});

describe('a broken or oversized JSON body is refused and stores nothing', () => {
  test.for(operations.filter(({ route }) => route?.body))('$name', async (operation) => {
    const { validRequest, send } = await prepareRequest(operation);
    const sendText = (text) => send({ ...validRequest, bytes: Buffer.from(text) });
    const json = JSON.stringify(validRequest.body);
    const stateBefore = await readStoredState();

    const property = fc.asyncProperty(fc.integer({ min: 1, max: json.length - 1 }), async (end) => {
      expect((await sendText(json.slice(0, end))).body.code).toBe('invalid_input');
    });
    await fc.assert(property, { numRuns: 5 });
    const maxBytes = operation.route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES;
    const response = await sendText(json.padEnd(maxBytes + 1));

    expect(response.status).toBe(413);
    expect(response.body).toMatchObject({ code: 'payload_too_large', details: { maxBytes } });
    expect(await readStoredState()).toEqual(stateBefore);
  });
});

describe('a binary body of the wrong content or size is refused and stores nothing', () => {
  test.for(operations.filter(({ route }) => route?.binaryBodyTypes))('$name', async (operation) => {
    const { validRequest, send } = await prepareRequest(operation);
    const stateBefore = await readStoredState();

    const property = fc.asyncProperty(fc.uint8Array({ maxLength: 30 }), async (bytes) => {
      expectRefusal(await send({ ...validRequest, bytes: Buffer.from(bytes) }), 'bytes');
    });
    const examples = [[new Uint8Array()], [new Uint8Array(LARGEST_BINARY_BODY_BYTES + 1)]];
    await fc.assert(property, { numRuns: 10, examples, endOnFailure: true });

    expect(await readStoredState()).toEqual(stateBefore);
  });
});

describe('a forged cursor gives a page or a 400', () => {
  test.for(operations.filter(({ route }) => route?.query?.shape.cursor))('$name', async (list) => {
    const { validRequest, send } = await prepareRequest(list);
    for (const cursor of FORGED_CURSORS) {
      const { status } = await send(replaceValue(validRequest, ['query', 'cursor'], cursor));
      expect([200, 400], Buffer.from(cursor, 'base64url').toString()).toContain(status);
    }
  });
});

describe('an id that names nothing is never a server error', () => {
  const isIdField = ({ schema }) => schema.format === 'uuid';

  test.for(operations.filter(({ fields }) => fields.some(isIdField)))(
    '$name',
    async (operation) => {
      // Some of these requests are valid, such as one with a client-generated id, and so can write.
      const { validRequest, send } = await prepareRequest(operation, writableFixture);
      for (const { path } of operation.fields.filter(isIdField)) {
        const { status } = await send(replaceValue(validRequest, path, randomUUID()));
        expect(status, path.join('.')).toBeLessThan(500);
      }
    },
  );
});
