import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { parseEnv } from 'node:util';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const SERVER_ENV_FILE = path.join(SERVER_DIRECTORY, '.env');
const EXPO_CLI = require.resolve('expo/bin/cli');

const serverEnvironment: Record<string, string | undefined> = existsSync(SERVER_ENV_FILE)
  ? { ...parseEnv(readFileSync(SERVER_ENV_FILE, 'utf8')) }
  : {};
const ports = {
  PORT: process.env.PORT ?? serverEnvironment.PORT ?? '4000',
  METRO_PORT: process.env.METRO_PORT ?? '8081',
  PREVIEW_PORT: process.env.PREVIEW_PORT ?? '8082',
};

const children = new Set<ChildProcess>();
let isStopping = false;

async function stopAll(exitCode: number): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  const exits = [...children].map((child) => once(child, 'exit'));
  for (const child of children) child.kill();
  await Promise.all(exits);
  process.exit(exitCode);
}

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Starts a Node process. When it exits, the others are stopped. */
function startProcess(args: string[], options: Parameters<typeof spawn>[2]): ChildProcess {
  const child = spawn(process.execPath, args, options);
  children.add(child);
  child.once('exit', (exitCode) => {
    children.delete(child);
    void stopAll(exitCode ?? 0);
  });
  return child;
}

async function assertPortFree(variableName: string, port: string): Promise<void> {
  const server = createServer().listen(Number(port));
  await once(server, 'listening').catch(() =>
    exitWithMessage(
      `Port ${port} is in use. Stop the program that uses it, or set ${variableName}.`,
    ),
  );
  await once(server.close(), 'close');
}

async function waitForPort(port: string): Promise<void> {
  const socket = connect(Number(port), 'localhost');
  try {
    await once(socket, 'connect');
    socket.destroy();
  } catch {
    await delay(250);
    await waitForPort(port);
  }
}

/** Resolves with the test logins, which the server sends once its demo data is loaded. */
async function startApi(): Promise<string> {
  const server = startProcess(['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PORT: ports.PORT },
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  const [logins] = await once(server, 'message');
  return logins;
}

function startPreview(): Promise<void> {
  startProcess([EXPO_CLI, 'start', '--port', ports.PREVIEW_PORT], {
    cwd: path.join(__dirname, 'preview'),
    env: { ...process.env, EXPO_PUBLIC_API_PORT: ports.PORT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return waitForPort(ports.PREVIEW_PORT);
}

function startMetro(): Promise<void> {
  startProcess([EXPO_CLI, 'start', '--dev-client', '--port', ports.METRO_PORT], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, API_PORT: ports.PORT },
    stdio: 'inherit',
  });
  return waitForPort(ports.METRO_PORT);
}

async function startAll(): Promise<void> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    exitWithMessage("The server's packages are missing. Run: npm ci --prefix server");
  }
  for (const [variableName, port] of Object.entries(ports))
    await assertPortFree(variableName, port);
  process.on('SIGINT', () => stopAll(0));
  process.on('SIGTERM', () => stopAll(0));

  const logins = await startApi();
  // Loading a Metro configuration empties NativeWind's native style cache, so the phone's is last.
  await startPreview();
  await startMetro();
  console.log(`
Mirqat is running. Ctrl-C stops everything.
  API              http://localhost:${ports.PORT}
  Browser preview  http://localhost:${ports.PREVIEW_PORT}
  Metro (phone)    http://localhost:${ports.METRO_PORT}

${logins}
`);
}

void startAll();
