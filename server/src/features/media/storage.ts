import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../../config.ts';

// A key is a path relative to MEDIA_DIRECTORY.

export function getUploadKey(uploadId: string): string {
  return `uploads/${uploadId}`;
}

export function getVideoKey(targetId: string): string {
  return `videos/${targetId}`;
}

export function getNoteDirectoryKey(lectureId: string): string {
  return `notes/${lectureId}`;
}

export function resolveKey(config: Config, key: string, fileName = ''): string {
  return path.join(config.MEDIA_DIRECTORY, key, fileName);
}

export async function removeKey(config: Config, key: string): Promise<void> {
  await rm(resolveKey(config, key), { recursive: true, force: true });
}
