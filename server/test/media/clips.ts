import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const runFile = promisify(execFile);

/** Runs each ffmpeg command in one temporary directory, and returns the last command's output. */
export async function runFfmpeg(...commands) {
  const directory = await mkdtemp(path.join(tmpdir(), 'mirqat-clip-'));
  try {
    for (const command of commands) {
      await runFile('ffmpeg', command.trim().split(/\s+/), { cwd: directory });
    }
    return await readFile(path.join(directory, commands.at(-1).trim().split(/\s+/).at(-1)));
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** A test pattern with a tone. `options` are further ffmpeg output options. */
export function generateClip({
  size = '160x90',
  durationSec = 1,
  frameRate = 10,
  options = '',
  extension = 'mp4',
} = {}) {
  return runFfmpeg(`
    -f lavfi -i testsrc=size=${size}:rate=${frameRate}:duration=${durationSec}
    -f lavfi -i sine=duration=${durationSec}:sample_rate=8000
    -pix_fmt yuv420p -preset ultrafast ${options} clip.${extension}`);
}

/** Red above blue when shown upright, and stored sideways as a phone's camera stores it. */
export async function generateRotatedClip() {
  const clip = await runFfmpeg(`
    -f lavfi -i color=red:size=80x90:duration=1 -f lavfi -i color=blue:size=80x90:duration=1
    -filter_complex hstack -pix_fmt yuv420p clip.mp4`);
  // Sets the track header's matrix to a quarter turn clockwise. ffmpeg's option differs by version.
  const matrixOffset = clip.lastIndexOf('tkhd') + 44;
  [0, 0x10000, 0, -0x10000, 0].forEach((value, index) => {
    clip.writeInt32BE(value, matrixOffset + 4 * index);
  });
  return clip;
}

/** Inserts a `free` box before the index at the end of an MP4, so the two lie in different parts. */
export function padClip(clip, paddingBytes) {
  const indexOffset = clip.lastIndexOf('moov') - 4;
  const freeBox = Buffer.alloc(paddingBytes);
  freeBox.writeUInt32BE(paddingBytes);
  freeBox.write('free', 4);
  return Buffer.concat([clip.subarray(0, indexOffset), freeBox, clip.subarray(indexOffset)]);
}

/** ffprobe's `streams`, `frames` and `format` for a file. */
export async function probeFile(filePath) {
  const probeArguments = '-loglevel error -of json -show_streams -show_format -show_frames';
  const { stdout } = await runFile('ffprobe', [...probeArguments.split(' '), filePath]);
  return JSON.parse(stdout);
}
