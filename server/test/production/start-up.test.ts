import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import supertest from 'supertest';
import { describe, expect, test } from 'vitest';
import { parseDevConfig } from '../../dev/dev-config.ts';
import { configSchema } from '../../src/config.ts';
import { whatsAppConfigSchema } from '../../src/features/accounts/whatsapp-code-sender.ts';
import { prepareMediaDirectory } from '../../src/prerequisites.ts';
import { createDeployment, createTemporaryDirectory, spawnProcess } from '../support/processes.ts';
import { startTcpProxy } from '../support/tcp-proxy.ts';

const DATABASE_URL = 'postgres://localhost/mirqat';

/** Runs an entry point that must refuse to start, and returns what it printed. */
async function getStartUpError(environment, entryPoint?) {
  const { exitCode, output } = spawnProcess(environment, entryPoint);
  expect(await exitCode).toBe(1);
  return output.stderr.trim();
}

describe('configuration', () => {
  test('one message names every missing variable', async () => {
    const message = await getStartUpError({});
    expect(message.match(/\w+(?=: is not set)/g)).toEqual([
      'DATABASE_URL',
      'MEDIA_DIRECTORY',
      'SIGNING_SECRET',
      'TRUSTED_PROXY_COUNT',
      'WHATSAPP_ACCESS_TOKEN',
      'WHATSAPP_PHONE_NUMBER_ID',
      'WHATSAPP_TEMPLATE_NAME',
    ]);
  });

  test('an empty variable counts as unset', () => {
    expect(() => parseDevConfig({ DATABASE_URL, TRUSTED_PROXY_COUNT: '' })).toThrow(
      'TRUSTED_PROXY_COUNT: is not set',
    );
  });

  test('an invalid secret is named and not printed', () => {
    const parse = () => parseDevConfig({ DATABASE_URL, SIGNING_SECRET: 'hunter2' });
    expect(parse).toThrow('SIGNING_SECRET');
    expect(parse).not.toThrow('hunter2');
  });

  test.each([
    ['.env.example', /\w+(?==)/g],
    ['../docs/operations.md', /(?<=^\| `)[A-Z_]+(?=` +\|)/gm],
  ])('%s lists every variable', async (filePath, namePattern) => {
    const names = (await readFile(filePath, 'utf8')).match(namePattern);
    const expectedNames = Object.keys({ ...configSchema.shape, ...whatsAppConfigSchema.shape });
    expect(names.sort()).toEqual(expectedNames.sort());
  });
});

describe.each(['src/main.ts', 'dev/main.ts'])('%s prints one line with the remedy', (entry) => {
  async function getErrorWith(overrides) {
    const { context } = await createDeployment();
    return getStartUpError({ ...context.config, ...overrides }, entry);
  }

  test('when PostgreSQL is unreachable', async () => {
    const { port } = await startTcpProxy();
    const message = await getErrorWith({ DATABASE_URL: `postgres://a:b@127.0.0.1:${port}/c` });
    expect(message).toMatch(/^Cannot connect to PostgreSQL at .* or set DATABASE_URL .*$/);
  });

  test('when ffmpeg is missing', async () => {
    const message = await getErrorWith({ PATH: await createTemporaryDirectory() });
    expect(message).toBe('ffmpeg was not found. Install ffmpeg and add it to PATH.');
  });

  test('when the port is in use', async () => {
    const { port } = await startTcpProxy();
    const message = await getErrorWith({ PORT: String(port) });
    expect(message).toBe(`Port ${port} is in use. Stop the program that uses it, or set PORT.`);
  });
});

test('an unusable media directory is named with its variable', async () => {
  const filePath = path.join(await createTemporaryDirectory(), 'file');
  await writeFile(filePath, '');
  await expect(prepareMediaDirectory(filePath)).rejects.toThrow('set MEDIA_DIRECTORY');
});

test('the production entry point has no dev routes', async () => {
  const deployment = await createDeployment();
  await deployment.startProcess({ PROCESS_ROLE: 'api' });
  const response = await deployment.guest.get('/dev/sign-in-code').expect(404);
  expect(response.body.message).toBe('No route for GET /dev/sign-in-code');
});

test('processes that start together on an empty database all come up', async () => {
  const deployment = await createDeployment({ isMigrated: false });
  const [api, combined, worker] = await Promise.all(
    ['api', 'all', 'worker'].map((PROCESS_ROLE) => deployment.startProcess({ PROCESS_ROLE })),
  );
  await supertest(api.url).get('/courses').expect(200);
  await supertest(combined.url).get('/courses').expect(200);
  expect(worker.isRunning()).toBe(true);
});
