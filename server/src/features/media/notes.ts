import { createReadStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { PoolClient } from 'pg';
import type { Config } from '../../config.ts';
import { executeStatement, queryRow } from '../../database/query.ts';
import { ApiError } from '../../http/errors.ts';
import { enqueueFileDeletion } from './deletion.ts';
import { listPartNumbers } from './parts.ts';
import type { UploadRow } from './schemas.ts';
import { getNoteDirectoryKey, getUploadKey, removeKey, resolveKey } from './storage.ts';

// PDF readers accept some bytes before the header and after the end-of-file marker.
const HEADER_SEARCH_BYTES = 1024;
const TRAILER_SEARCH_BYTES = 64 * 1024;

async function isWholePdf(filePath: string, totalBytes: number): Promise<boolean> {
  const head = await buffer(createReadStream(filePath, { end: HEADER_SEARCH_BYTES }));
  const start = Math.max(0, totalBytes - TRAILER_SEARCH_BYTES);
  const tail = await buffer(createReadStream(filePath, { start }));
  return head.includes('%PDF-') && tail.includes('%%EOF');
}

async function* readParts(config: Config, upload: UploadRow): AsyncGenerator<Buffer> {
  for (const partNumber of listPartNumbers(upload.totalBytes)) {
    yield* createReadStream(resolveKey(config, getUploadKey(upload.id), String(partNumber)));
  }
}

/** Joins the parts of a note and returns the file's key, or throws a 400 if it is not a PDF. */
export async function storeNote(config: Config, upload: UploadRow): Promise<string> {
  const noteKey = `${getNoteDirectoryKey(upload.targetId)}/${upload.id}.pdf`;
  const notePath = resolveKey(config, noteKey);
  await mkdir(path.dirname(notePath), { recursive: true });
  await writeFile(notePath, readParts(config, upload), { flush: true });
  if (await isWholePdf(notePath, upload.totalBytes)) return noteKey;
  await removeKey(config, noteKey);
  throw new ApiError(400, 'note_invalid', `uploadId=${upload.id} is not a whole PDF file`);
}

/** Sets the note of a locked lecture, and enqueues the removal of the file that it replaces. */
export async function replaceNote(
  client: PoolClient,
  lectureId: string,
  noteKey: string | null,
): Promise<void> {
  const { previousKey } = await queryRow<{ previousKey: string | null }>(
    client,
    'SELECT note_key AS "previousKey" FROM lectures WHERE id = $1',
    [lectureId],
  );
  await executeStatement(client, 'UPDATE lectures SET note_key = $2 WHERE id = $1', [
    lectureId,
    noteKey,
  ]);
  if (previousKey) await enqueueFileDeletion(client, [previousKey]);
}
