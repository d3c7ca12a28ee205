import { useStore } from 'zustand';
import { jobStore, type UploadJob } from '@/lib/uploads/jobs';
import { transferStore } from '@/lib/uploads/progress';

/** The running job, or else the oldest unfinished one. */
export function useCurrentUpload(): UploadJob | undefined {
  const runningJobId = useStore(transferStore, ({ transfer }) => transfer?.jobId);
  return useStore(
    jobStore,
    ({ jobs = [] }) =>
      jobs.find((job) => job.id === runningJobId) ?? jobs.find((job) => job.state !== 'done'),
  );
}
