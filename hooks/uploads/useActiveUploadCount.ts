import { useStore } from 'zustand';
import { jobStore } from '@/lib/uploads/jobs';

/** The number of unfinished jobs. A failed one counts, since it waits for the teacher. */
export function useActiveUploadCount(): number {
  return useStore(jobStore, ({ jobs = [] }) => jobs.filter((job) => job.state !== 'done').length);
}
