// The dev server on a database and media directory that last as long as the process. End-to-end
// tests start it, and read its port and database address from the IPC channel.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runProcess } from '../src/process.ts';
import { createTemporaryDatabase, dropDatabase } from './databases.ts';
import { startDevServer } from './dev-server.ts';

await runProcess(async () => {
  const databaseUrl = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'mirqat-media-'));
  const server = await startDevServer({
    ...process.env,
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    PORT: '0',
  });
  process.send?.({ port: server.port, databaseUrl });
  process.once('disconnect', () => process.kill(process.pid, 'SIGTERM'));

  const stop = async (): Promise<void> => {
    await server.stop();
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true });
  };
  return { ...server, stop };
});
