import { useEffect } from 'react';
import { subscribeToResume } from '@/lib/connectivity';
import { useUser } from './useUser';

/**
 * Runs `task` for the signed-in user at launch, at sign-in, on reconnection and on return to the
 * foreground. `task` must have a stable identity and must not reject.
 */
export function useResumableTask(task: () => Promise<void>): void {
  const userId = useUser()?.id;
  useEffect(() => {
    if (!userId) return undefined;
    void task();
    return subscribeToResume(() => void task());
  }, [userId, task]);
}
