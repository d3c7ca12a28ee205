import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { api } from '../api/client';
import { getDeviceServices } from '../device/services';
import { UploadFileError } from '../device/upload-files';
import { getStorageUserId } from '../session/store';
import {
  addJob,
  findJob,
  getJobs,
  jobStore,
  loadJobs,
  removeJob,
  updateJob,
  type UploadJob,
  type UploadTarget,
} from './jobs';
import { refreshProcessingJobs, refreshTargetQueries } from './outcomes';
import type { PickedFile } from './pickers';
import { publishTransfer, transferStore } from './progress';
import { transferJob } from './transfer';

function canRun(job: UploadJob | undefined): boolean {
  return job?.state === 'queued' && onlineManager.isOnline();
}

/** Pausing, cancelling, signing out and going offline all stop the job through `canRun`. */
async function runJob(job: UploadJob): Promise<void> {
  const controller = new AbortController();
  const abortIfStopped = (): void => {
    if (!canRun(findJob(job.id))) controller.abort();
  };
  const unsubscribeJobs = jobStore.subscribe(abortIfStopped);
  const unsubscribeOnline = onlineManager.subscribe(abortIfStopped);
  publishTransfer(job);
  try {
    await transferJob(job, controller.signal);
  } finally {
    unsubscribeJobs();
    unsubscribeOnline();
    transferStore.setState({ transfer: null });
  }
}

let currentRun: Promise<void> | undefined;

async function runQueuedJobs(): Promise<void> {
  try {
    for (let job = getJobs().find(canRun); job; job = getJobs().find(canRun)) await runJob(job);
  } finally {
    currentRun = undefined;
  }
}

/** Sends the queued jobs one at a time. The app and the background task share a single run. */
export async function runUploadQueue(): Promise<void> {
  try {
    await loadJobs();
    if (getJobs().some(canRun)) currentRun ??= runQueuedJobs();
    await Promise.all([currentRun, refreshProcessingJobs()]);
  } catch (error) {
    // Only storage can fail here. The jobs keep their stored state for the next run.
    console.warn('The upload queue stopped', error);
  }
}

async function removeJobs(predicate: (job: UploadJob) => boolean): Promise<void> {
  await loadJobs();
  await Promise.all(
    getJobs()
      .filter(predicate)
      .map((job) => removeJob(job.id)),
  );
}

/** Takes over `file` and starts sending it, in place of any earlier job for the same target. */
export async function enqueueUpload(target: UploadTarget, file: PickedFile): Promise<void> {
  const id = randomUUID();
  const userId = getStorageUserId();
  await getDeviceServices()
    .uploadFiles.keepFile(file.uri, id)
    .catch((cause) => {
      throw new UploadFileError(`Cannot keep uri=${file.uri}`, { cause });
    });
  await removeJobs(
    (job) => job.targetId === target.targetId && job.targetType === target.targetType,
  );
  await addJob({
    ...target,
    id,
    userId,
    totalBytes: file.sizeBytes,
    bytesSent: 0,
    state: 'queued',
  });
  void runUploadQueue();
}

export async function pauseUpload(jobId: string): Promise<void> {
  if (findJob(jobId)?.state === 'queued') await updateJob(jobId, { state: 'paused' });
}

/** Continues a paused job, or retries a failed one. */
export async function resumeUpload(jobId: string): Promise<void> {
  await updateJob(jobId, { state: 'queued', failureReason: undefined });
  void runUploadQueue();
}

/** A reel is deleted with its upload. A lecture stays in its course, to receive another file. */
export async function cancelUpload(jobId: string): Promise<void> {
  const job = findJob(jobId);
  if (!job) return;
  await removeJob(jobId);
  try {
    if (job.targetType === 'reel') await api.delete('/reels/{id}', { path: { id: job.targetId } });
    else if (job.uploadId) await api.delete('/uploads/{id}', { path: { id: job.uploadId } });
  } catch {
    // The server deletes an idle upload and an abandoned reel by itself.
  }
  refreshTargetQueries(job);
}

export function clearFinishedUploads(): Promise<void> {
  return removeJobs((job) => job.state === 'done');
}

/** Removes the jobs of a lecture or reel that was deleted. */
export function dropTargetUploads(targetId: string): Promise<void> {
  return removeJobs((job) => job.targetId === targetId);
}
