import { execFile } from 'node:child_process';
import { access, constants, mkdir } from 'node:fs/promises';
import { promisify } from 'node:util';
import { StartupError } from './startup-error.ts';

export async function assertFfmpegInstalled(): Promise<void> {
  for (const program of ['ffmpeg', 'ffprobe']) {
    await promisify(execFile)(program, ['-version']).catch(() => {
      throw new StartupError(`${program} was not found. Install ffmpeg and add it to PATH.`);
    });
  }
}

export async function prepareMediaDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot write to ${directory} (${code}). Make it writable, or set MEDIA_DIRECTORY.`,
    );
  }
}
