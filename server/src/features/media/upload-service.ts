import type { Readable } from 'node:stream';
import type { PoolClient } from 'pg';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import { lockActiveUser } from '../accounts/queries.ts';
import { enqueueFileDeletion } from './deletion.ts';
import { replaceNote, storeNote } from './notes.ts';
import { getPartBytes, listPartNumbers, readReceivedParts, writePart } from './parts.ts';
import { enqueueProcessing } from './processing-jobs.ts';
import { MAX_UPLOAD_BYTES, type NewUpload, type Upload, type UploadRow } from './schemas.ts';
import { getUploadKey, removeKey, resolveKey } from './storage.ts';
import { lockTarget, type Target, type TargetReference, updateVideoState } from './targets.ts';
import {
  changeUploadStatus,
  deleteTargetUpload,
  insertUpload,
  selectOwnUpload,
  touchUpload,
} from './upload-queries.ts';

/** Turns the failure of a file operation into a 503, after which the client can resume. */
async function guardStorage<Result>(context: Context, operation: Promise<Result>): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof ApiError) throw error;
    context.logger.error({ err: error }, 'Media storage failed');
    const { code } = error as NodeJS.ErrnoException;
    throw new ApiError(503, 'storage_unavailable', `Media storage failed (${code}); retry later`);
  }
}

export async function lockOwnTarget(
  client: PoolClient,
  userId: string,
  reference: TargetReference,
): Promise<Target> {
  const { targetType, targetId } = reference;
  const target = await lockTarget(client, reference);
  if (!target) throw createNotFoundError(targetType === 'reel' ? 'Reel' : 'Lecture', targetId);
  if (target.teacherId !== userId) {
    throw new ApiError(403, 'forbidden', `userId=${userId} does not own targetId=${targetId}`);
  }
  return target;
}

async function loadOwnUpload(database: Database, userId: string, id: string): Promise<UploadRow> {
  const upload = await selectOwnUpload(database, userId, id);
  if (!upload) throw createNotFoundError('Upload', id);
  return upload;
}

/** Locks the upload's target, and returns the upload as it stands under that lock. */
async function lockOwnUpload(client: PoolClient, userId: string, id: string): Promise<UploadRow> {
  await lockTarget(client, await loadOwnUpload(client, userId, id));
  return loadOwnUpload(client, userId, id);
}

async function discardTargetUpload(client: PoolClient, reference: TargetReference): Promise<void> {
  const upload = await deleteTargetUpload(client, reference);
  if (upload) await enqueueFileDeletion(client, [getUploadKey(upload.id)]);
}

async function addReceivedParts(context: Context, upload: UploadRow): Promise<Upload> {
  const directory = resolveKey(context.config, getUploadKey(upload.id));
  const receivedParts =
    upload.status === 'uploading'
      ? await guardStorage(context, readReceivedParts(directory))
      : listPartNumbers(upload.totalBytes);
  return { ...upload, receivedParts };
}

/** Starts an upload, which replaces any earlier one for the same video or note. */
export async function createUpload(
  context: Context,
  userId: string,
  newUpload: NewUpload,
): Promise<Upload> {
  const { targetType, targetId, totalBytes } = newUpload;
  const maxBytes = MAX_UPLOAD_BYTES[targetType];
  if (totalBytes > maxBytes) {
    const message = `totalBytes=${totalBytes} exceeds ${maxBytes} for targetType=${targetType}`;
    throw new ApiError(413, 'payload_too_large', message, { maxBytes });
  }
  return runInTransaction(context.pool, async (client) => {
    // The new row refers to the user, and account deletion locks the user before the target.
    await lockActiveUser(client, userId);
    const { status } = await lockOwnTarget(client, userId, newUpload);
    if (targetType !== 'note') {
      if (status === 'processing' || status === 'ready') {
        throw new ApiError(409, 'video_exists', `targetId=${targetId} has status=${status}`);
      }
      await updateVideoState(client, newUpload, { status: 'uploading' });
    }
    await discardTargetUpload(client, newUpload);
    return { ...(await insertUpload(client, userId, newUpload)), receivedParts: [] };
  });
}

export async function getUpload(context: Context, userId: string, id: string): Promise<Upload> {
  return addReceivedParts(context, await loadOwnUpload(context.pool, userId, id));
}

export async function receivePart(
  context: Context,
  userId: string,
  { id, partNumber }: { id: string; partNumber: number },
  body: Readable,
): Promise<void> {
  const { config, pool } = context;
  const upload = await loadOwnUpload(pool, userId, id);
  if (upload.status !== 'uploading') {
    throw new ApiError(409, 'upload_completed', `uploadId=${id} has status=${upload.status}`);
  }
  const partBytes = getPartBytes(upload.totalBytes, partNumber);
  if (partBytes <= 0) {
    const partCount = listPartNumbers(upload.totalBytes).length;
    throw new ApiError(400, 'invalid_input', `partNumber=${partNumber} exceeds ${partCount}`);
  }

  const uploadKey = getUploadKey(id);
  const directory = resolveKey(config, uploadKey);
  await guardStorage(context, writePart(directory, partNumber, body, partBytes));
  if ((await touchUpload(pool, id)) || (await selectOwnUpload(pool, userId, id))) return;
  // The upload was deleted during the write, which may have created its directory again.
  await removeKey(config, uploadKey);
  throw createNotFoundError('Upload', id);
}

function assertNoPartMissing({ id, totalBytes, receivedParts }: Upload): void {
  const missingParts = listPartNumbers(totalBytes).filter(
    (partNumber) => !receivedParts.includes(partNumber),
  );
  if (missingParts.length > 0) {
    const message = `uploadId=${id} is missing parts ${missingParts.join(', ')}`;
    throw new ApiError(409, 'parts_missing', message, { missingParts });
  }
}

/** Attaches a note, or starts processing a video. A repeated call changes nothing. */
export function completeUpload(context: Context, userId: string, id: string): Promise<Upload> {
  return runInTransaction(context.pool, async (client) => {
    const upload = await addReceivedParts(context, await lockOwnUpload(client, userId, id));
    if (upload.status !== 'uploading') return upload;
    assertNoPartMissing(upload);

    const status = upload.targetType === 'note' ? 'ready' : 'processing';
    if (!(await changeUploadStatus(client, id, { from: 'uploading', to: status }))) {
      throw createNotFoundError('Upload', id);
    }
    if (upload.targetType === 'note') {
      const noteKey = await guardStorage(context, storeNote(context.config, upload));
      await replaceNote(client, upload.targetId, noteKey);
      await enqueueFileDeletion(client, [getUploadKey(id)]);
    } else {
      await updateVideoState(client, upload, { status });
      await enqueueProcessing(client, id);
    }
    return { ...upload, status };
  });
}

/** Deletes an upload and stops its processing. A video or note that is already ready stays. */
export async function cancelUpload(context: Context, userId: string, id: string): Promise<void> {
  await runInTransaction(context.pool, async (client) => {
    const upload = await lockOwnUpload(client, userId, id);
    await discardTargetUpload(client, upload);
    if (upload.status === 'processing') {
      await updateVideoState(client, upload, { status: 'uploading' });
    }
  });
}

export async function deleteNote(
  context: Context,
  userId: string,
  lectureId: string,
): Promise<void> {
  await runInTransaction(context.pool, async (client) => {
    await lockOwnTarget(client, userId, { targetType: 'note', targetId: lectureId });
    await replaceNote(client, lectureId, null);
  });
}
