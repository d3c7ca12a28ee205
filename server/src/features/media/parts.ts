import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { ApiError } from '../../http/errors.ts';
import { PART_BYTES } from './schemas.ts';

// Each whole part is a file in the upload's directory, named by its number.
const PART_FILE_NAME = /^\d+$/;

export function listPartNumbers(totalBytes: number): number[] {
  return Array.from({ length: Math.ceil(totalBytes / PART_BYTES) }, (_, index) => index + 1);
}

/** The size of a part, which is 0 or less for a `partNumber` past the end of the file. */
export function getPartBytes(totalBytes: number, partNumber: number): number {
  return Math.min(PART_BYTES, totalBytes - (partNumber - 1) * PART_BYTES);
}

export async function readReceivedParts(directory: string): Promise<number[]> {
  const fileNames = await readdir(directory).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return [];
    throw error;
  });
  return fileNames
    .filter((fileName) => PART_FILE_NAME.test(fileName))
    .map(Number)
    .sort((first, second) => first - second);
}

async function* readExactly(body: Readable, expectedBytes: number): AsyncGenerator<Buffer> {
  let receivedBytes = 0;
  try {
    // The connection must outlive a refusal or a failed write, to carry the error reply.
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      receivedBytes += chunk.length;
      if (receivedBytes > expectedBytes) break;
      yield chunk;
    }
  } catch {
    throw new ApiError(400, 'part_incomplete', `Connection closed after ${receivedBytes} bytes`);
  }
  if (receivedBytes > expectedBytes) {
    throw new ApiError(413, 'payload_too_large', `Part exceeds ${expectedBytes} bytes`, {
      maxBytes: expectedBytes,
    });
  }
  if (receivedBytes < expectedBytes) {
    const message = `Part has ${receivedBytes} bytes, expected ${expectedBytes}`;
    throw new ApiError(400, 'part_incomplete', message);
  }
}

/** Streams `body` to disk. The part appears, or replaces its earlier copy, only once it is whole. */
export async function writePart(
  directory: string,
  partNumber: number,
  body: Readable,
  expectedBytes: number,
): Promise<void> {
  await mkdir(directory, { recursive: true });
  const temporaryPath = path.join(directory, `${randomUUID()}.partial`);
  try {
    await writeFile(temporaryPath, readExactly(body, expectedBytes), { flush: true });
    await rename(temporaryPath, path.join(directory, String(partNumber)));
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
