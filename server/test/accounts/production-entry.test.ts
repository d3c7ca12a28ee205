import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import supertest from 'supertest';
import { expect, onTestFinished, test } from 'vitest';
import { configSchema } from '../../src/config.ts';
import { whatsAppConfigSchema } from '../../src/features/accounts/whatsapp-code-sender.ts';
import { startTestServer } from '../support/test-server.ts';

const { config } = (await startTestServer()).context;

function spawnMain(environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    env: { PATH: process.env.PATH, ...environment },
  });
  onTestFinished(() => void child.kill());
  return { child, exit: once(child, 'exit') };
}

test('one message names every missing variable', async () => {
  const { child, exit } = spawnMain({});
  const message = await text(child.stderr);
  expect(message.match(/\w+(?=: is not set)/g)).toEqual([
    'DATABASE_URL',
    'MEDIA_DIRECTORY',
    'SIGNING_SECRET',
    'TRUSTED_PROXY_COUNT',
    'WHATSAPP_ACCESS_TOKEN',
    'WHATSAPP_PHONE_NUMBER_ID',
    'WHATSAPP_TEMPLATE_NAME',
  ]);
  expect(await exit).toEqual([1, null]);
});

test('the server starts without the dev routes and exits cleanly on SIGTERM', async () => {
  const { child, exit } = spawnMain({
    ...config,
    WHATSAPP_BASE_URL: 'http://127.0.0.1',
    WHATSAPP_ACCESS_TOKEN: 'test-token',
    WHATSAPP_PHONE_NUMBER_ID: '1055',
    WHATSAPP_TEMPLATE_NAME: 'sign_in_code',
  });
  const [line] = await once(createInterface(child.stdout), 'line');
  const api = supertest(`http://127.0.0.1:${JSON.parse(line).port}`);
  await api.get('/health').expect(200);
  const response = await api.get('/dev/sign-in-code').expect(404);
  expect(response.body.message).toMatch(/^No route/);
  child.kill('SIGTERM');
  expect(await exit).toEqual([0, null]);
});

test('.env.example lists every variable', async () => {
  const example = await readFile('.env.example', 'utf8');
  const expectedNames = Object.keys({ ...configSchema.shape, ...whatsAppConfigSchema.shape });
  expect(example.match(/\w+(?==)/g).sort()).toEqual(expectedNames.sort());
});
