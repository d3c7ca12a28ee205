// Ways to hold real work at a known point, so that a test can interrupt it there.
import { execFileSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { generateClip } from '../media/clips.ts';
import { createTemporaryDirectory } from './processes.ts';
import { waitUntil } from './wait.ts';

/** Locks the user's row, which blocks every statement that writes it or refers to it. */
export async function lockUser(server, user) {
  const client = new pg.Client(server.context.config.DATABASE_URL);
  onTestFinished(() => client.end());
  await client.connect();
  await client.query('BEGIN');
  await client.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [user.id]);

  const countBlockedStatements = async () => {
    // Unlike pg_stat_activity, pg_locks is not frozen for the length of a transaction.
    const { rowCount } = await client.query(
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
    );
    return rowCount;
  };
  return {
    waitForBlockedStatement: () => waitUntil(countBlockedStatements),
    release: () => client.query('COMMIT'),
  };
}

/** A two-minute clip, and a PATH whose ffmpeg reads at playback speed and so needs that long. */
export async function prepareSlowEncode() {
  const directory = await createTemporaryDirectory();
  const argumentsPath = path.join(directory, 'arguments');
  const ffmpegPath = execFileSync('which', ['ffmpeg'], { encoding: 'utf8' }).trim();
  const script = `#!/bin/sh\necho "$@" >> "${argumentsPath}"\nexec "${ffmpegPath}" -re "$@"\n`;
  await writeFile(path.join(directory, 'ffmpeg'), script, { mode: 0o755 });
  return {
    clip: await generateClip({ durationSec: 120, frameRate: 1, options: '-an' }),
    PATH: `${directory}${path.delimiter}${process.env.PATH}`,
    waitForEncode: () =>
      waitUntil(async () => (await readFile(argumentsPath, 'utf8')).includes('libx264')),
  };
}
