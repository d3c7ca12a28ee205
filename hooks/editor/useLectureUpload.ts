import { useStore } from 'zustand';
import { jobStore, type UploadJob } from '@/lib/uploads/jobs';

function isUnsentVideo({ targetType, state, canRetry }: UploadJob): boolean {
  if (targetType !== 'lecture') return false;
  return state === 'queued' || state === 'paused' || (state === 'failed' && canRetry !== false);
}

/** This phone's upload of the lecture's video, while it still has bytes to send. */
export function useLectureUpload(lectureId: string): UploadJob | undefined {
  return useStore(jobStore, ({ jobs }) =>
    jobs?.find((job) => job.targetId === lectureId && isUnsentVideo(job)),
  );
}
