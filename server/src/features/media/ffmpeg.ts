import { spawn } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { ProcessingFailure } from './processing-failure.ts';
import type { FailureReason } from './schemas.ts';

const MAX_STDERR_LENGTH = 4000;
const MAX_FRAME_PIXELS = 8192 * 4352;
// Containers only: a playlist or a concat script would make ffmpeg open the files that it names.
const INPUT_FORMATS = 'mov,matroska,avi,mpegts,asf,flv';
const SERVER_FAULT_MESSAGE =
  /No space left|Disk quota|Read-only file|Permission denied|No such file|Not a directory|Input\/output error|Cannot allocate memory|Too many open files|No such filter|Unknown encoder/;
// The Matroska demuxer reports truncation and still exits with 0, even under -xerror.
const TRUNCATION_MESSAGE = /File ended prematurely/;

/** Reads `fileNames` as one seekable file, which saves joining an upload's parts on disk. */
export function buildInputArguments(fileNames: string[]): string[] {
  return [
    ...['-protocol_whitelist', 'file,concat', '-format_whitelist', INPUT_FORMATS],
    ...['-max_pixels', String(MAX_FRAME_PIXELS), '-i', `concat:${fileNames.join('|')}`],
  ];
}

interface ProgramOptions {
  directory: string;
  signal: AbortSignal;
  /** The reason to report when the program rejects its input. */
  failureReason: FailureReason;
}

function lowerPriority(processId: number | undefined): void {
  try {
    if (processId) setPriority(processId, constants.priority.PRIORITY_LOW);
  } catch {
    // The process has already exited, and its exit code tells the result.
  }
}

/** Runs `program` at the lowest CPU priority, and returns its standard output once it has exited. */
export async function runProgram(
  program: 'ffmpeg' | 'ffprobe',
  programArguments: string[],
  { directory, signal, failureReason }: ProgramOptions,
): Promise<string> {
  signal.throwIfAborted();
  const child = spawn(program, ['-loglevel', 'error', ...programArguments], {
    cwd: directory,
    stdio: ['ignore', 'pipe', 'pipe'],
    signal,
    killSignal: 'SIGKILL',
  });
  lowerPriority(child.pid);

  let stdout = '';
  let stderr = '';
  let spawnError: Error | undefined;
  child.stdout.on('data', (chunk) => (stdout += chunk));
  child.stderr.on('data', (chunk) => (stderr = (stderr + chunk).slice(-MAX_STDERR_LENGTH)));
  child.on('error', (error) => (spawnError = error));
  const exitCode = await new Promise<number | null>((resolve) => child.on('close', resolve));

  signal.throwIfAborted();
  if (spawnError) throw spawnError;
  if (TRUNCATION_MESSAGE.test(stderr)) throw new ProcessingFailure('video_damaged', stderr);
  if (exitCode === 0) return stdout;

  const detail = `${program} exited with code=${exitCode}, signal=${child.signalCode}: ${stderr}`;
  // ffmpeg exits with 255 when it handles SIGINT or SIGTERM.
  const wasKilled = exitCode === null || exitCode === 255;
  if (wasKilled || SERVER_FAULT_MESSAGE.test(stderr)) throw new Error(detail);
  throw new ProcessingFailure(failureReason, detail);
}
