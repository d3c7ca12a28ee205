import { create } from 'zustand';
import type { Schemas } from '../api/types';
import { getDeviceServices } from '../device/services';
import { getStorageUserId, sessionStore } from '../session/store';
import { Collection } from '../storage/collection';

export interface UploadTarget {
  targetType: Schemas['UploadTargetType'];
  targetId: string;
  /** Undefined for a reel. */
  courseId?: string;
  title: string;
}

export interface UploadJob extends UploadTarget {
  /** Also the name of the kept file. */
  id: string;
  userId: string;
  totalBytes: number;
  /** The bytes in the parts that the server holds. */
  bytesSent: number;
  /** The running job stays `queued`, so it resumes after a killed app. `transferStore` names it. */
  state: 'queued' | 'paused' | 'processing' | 'done' | 'failed';
  uploadId?: string;
  failureReason?: string;
  /** False once the job has failed in a way that sending the same file again would repeat. */
  canRetry?: boolean;
}

const storedJobs = new Collection<UploadJob>('upload-jobs');

/**
 * The signed-in user's jobs, oldest first, or undefined until they are loaded. A change is applied
 * here first and then stored, so a tap and the running transfer never overwrite each other.
 */
export const jobStore = create<{ jobs: UploadJob[] | undefined }>()(() => ({ jobs: undefined }));

sessionStore.subscribe((session, previousSession) => {
  if (session.user?.id !== previousSession.user?.id) jobStore.setState({ jobs: undefined });
});

export function getJobs(): UploadJob[] {
  return jobStore.getState().jobs ?? [];
}

export function findJob(jobId: string): UploadJob | undefined {
  return getJobs().find((job) => job.id === jobId);
}

export async function loadJobs(): Promise<void> {
  if (jobStore.getState().jobs) return;
  const userId = getStorageUserId();
  const jobs = await storedJobs.list(userId);
  if (userId === getStorageUserId() && !jobStore.getState().jobs) jobStore.setState({ jobs });
}

export async function addJob(job: UploadJob): Promise<void> {
  await loadJobs();
  await storedJobs.put(job.userId, job.id, job);
  if (job.userId === getStorageUserId()) jobStore.setState({ jobs: [...getJobs(), job] });
}

/** Does nothing if the job was removed or its user has signed out. */
export async function updateJob(jobId: string, changes: Partial<UploadJob>): Promise<void> {
  const job = findJob(jobId);
  if (!job) return;
  const updatedJob = { ...job, ...changes };
  jobStore.setState({ jobs: getJobs().map((other) => (other === job ? updatedJob : other)) });
  await storedJobs.put(job.userId, jobId, updatedJob);
}

/** Removes a job and its file, which also stops its transfer. */
export async function removeJob(jobId: string): Promise<void> {
  const job = findJob(jobId);
  if (!job) return;
  jobStore.setState({ jobs: getJobs().filter((other) => other !== job) });
  await getDeviceServices().uploadFiles.deleteFile(jobId);
  await storedJobs.remove(job.userId, jobId);
}

/** Deletes the files of all of a user's jobs, when their account is deleted. */
export async function deleteUploadFiles(userId: string): Promise<void> {
  for (const job of await storedJobs.list(userId)) {
    await getDeviceServices().uploadFiles.deleteFile(job.id);
  }
}
