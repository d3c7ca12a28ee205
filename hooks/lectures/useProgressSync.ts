import { useResumableTask } from '@/hooks/app/useResumableTask';
import { sendQueuedProgress } from '@/lib/lectures/progress-queue';

export function useProgressSync(): void {
  useResumableTask(sendQueuedProgress);
}
