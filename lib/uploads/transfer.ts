import { api } from '../api/client';
import { getErrorCode } from '../api/errors';
import type { Schemas } from '../api/types';
import { getDeviceServices } from '../device/services';
import { findJob, removeJob, updateJob, type UploadJob } from './jobs';
import { recordOutcome, refreshTargetQueries } from './outcomes';
import { listParts, sendPart } from './parts';
import { createProgressReporter, publishTransfer } from './progress';

const RETRY_DELAYS_MS = [2000, 8000, 30_000];

// Any other refusal, such as a missing part, is repaired by the part list that a retry fetches.
const PERMANENT_FAILURES = ['note_invalid', 'video_exists', 'payload_too_large', 'forbidden'];

function ignoreNotFound(error: unknown): undefined {
  if (getErrorCode(error) === 'not_found') return undefined;
  throw error;
}

/** Resumes the job's upload, or starts one if it has none or it expired. Undefined: no target. */
async function openUpload(
  job: UploadJob,
  signal: AbortSignal,
): Promise<Schemas['Upload'] | undefined> {
  const id = findJob(job.id)?.uploadId;
  const resumedUpload =
    id && (await api.get('/uploads/{id}', { path: { id }, signal }).catch(ignoreNotFound));
  if (resumedUpload) return resumedUpload;

  const { targetType, targetId, totalBytes } = job;
  const upload = await api
    .post('/uploads', { body: { targetType, targetId, totalBytes }, signal })
    .catch(ignoreNotFound);
  await updateJob(job.id, { uploadId: upload?.id, bytesSent: 0 });
  refreshTargetQueries(job);
  return upload;
}

async function sendMissingParts(
  job: UploadJob,
  upload: Schemas['Upload'],
  signal: AbortSignal,
  onPartSent: () => void,
): Promise<void> {
  const missingParts = listParts(job.totalBytes).filter(
    (part) => !upload.receivedParts.includes(part.partNumber),
  );
  let bytesSent = missingParts.reduce((count, part) => count - part.byteCount, job.totalBytes);
  const reportProgress = createProgressReporter(job);
  reportProgress(bytesSent);

  for (const part of missingParts) {
    await sendPart(part, {
      fileName: job.id,
      uploadId: upload.id,
      signal,
      onProgress: (partBytesSent) => reportProgress(bytesSent + partBytesSent),
    });
    bytesSent += part.byteCount;
    await updateJob(job.id, { bytesSent });
    onPartSent();
  }
}

async function uploadJob(
  job: UploadJob,
  signal: AbortSignal,
  onPartSent: () => void,
): Promise<void> {
  let upload = await openUpload(job, signal);
  if (!upload) return removeJob(job.id);
  if (upload.status === 'uploading') {
    await sendMissingParts(job, upload, signal, onPartSent);
    upload = await api.post('/uploads/{id}/complete', { path: { id: upload.id }, signal });
  }
  return recordOutcome(job, upload);
}

async function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Sends a job until it is complete, has failed, or `signal` aborts, which uses up no retry. */
export async function transferJob(job: UploadJob, signal: AbortSignal): Promise<void> {
  let retryCount = 0;
  while (!signal.aborted) {
    try {
      return await uploadJob(job, signal, () => (retryCount = 0));
    } catch (error) {
      if (signal.aborted) return;
      const failureReason = getErrorCode(error) ?? 'file_unreadable';
      const canRetry = !PERMANENT_FAILURES.includes(failureReason);
      const delayMs = RETRY_DELAYS_MS[retryCount++];
      if (!canRetry) await getDeviceServices().uploadFiles.deleteFile(job.id);
      if (!canRetry || delayMs === undefined) {
        return updateJob(job.id, { state: 'failed', failureReason, canRetry });
      }
      publishTransfer(findJob(job.id) ?? job, { isRetrying: true });
      await waitUnlessAborted(delayMs, signal);
    }
  }
}
