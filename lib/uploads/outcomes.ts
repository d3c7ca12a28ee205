import { api } from '../api/client';
import { getErrorCode } from '../api/errors';
import { invalidateQueryGroups } from '../api/query-client';
import type { Schemas } from '../api/types';
import { getDeviceServices } from '../device/services';
import { refreshTeacherCourse } from '../editor/course-cache';
import { findJob, getJobs, removeJob, updateJob, type UploadJob, type UploadTarget } from './jobs';

/** Reloads the screens that show the status of the target. */
export function refreshTargetQueries({ courseId }: Pick<UploadTarget, 'courseId'>): void {
  if (courseId) refreshTeacherCourse(courseId);
  else void invalidateQueryGroups('reels');
}

/** Records what the server says became of a completed upload. */
export async function recordOutcome(job: UploadJob, upload: Schemas['Upload']): Promise<void> {
  const { status, failureReason } = upload;
  if (status === findJob(job.id)?.state) return;
  // The file stays until the video is ready, so a fault of the server needs only a retry.
  const isFileNeeded = status === 'processing' || failureReason === 'processing_error';
  if (!isFileNeeded) await getDeviceServices().uploadFiles.deleteFile(job.id);

  if (failureReason) {
    const restart = { uploadId: undefined, bytesSent: 0 };
    await updateJob(job.id, { state: 'failed', failureReason, canRetry: isFileNeeded, ...restart });
  } else {
    const state = status === 'ready' ? 'done' : 'processing';
    await updateJob(job.id, { state, bytesSent: job.totalBytes });
  }
  // A ready lecture also changes the counts in the catalogue.
  if (job.targetType === 'lecture' && status === 'ready') void invalidateQueryGroups('courses');
  else refreshTargetQueries(job);
}

/** Asks the server about each job that is processing. A failed request waits for the next call. */
export async function refreshProcessingJobs(): Promise<void> {
  const requests = getJobs().map(async (job) => {
    if (job.state !== 'processing' || !job.uploadId) return;
    try {
      await recordOutcome(job, await api.get('/uploads/{id}', { path: { id: job.uploadId } }));
    } catch (error) {
      // The target was deleted, or the result is over a week old.
      if (getErrorCode(error) === 'not_found') await removeJob(job.id);
    }
  });
  await Promise.all(requests);
}
