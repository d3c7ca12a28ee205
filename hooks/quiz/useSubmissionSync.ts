import { useLingui } from '@lingui/react/macro';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useResumableTask } from '@/hooks/app/useResumableTask';
import { useUser } from '@/hooks/app/useUser';
import type { Schemas } from '@/lib/api/types';
import { calculateRetryDelayMs } from '@/lib/backoff';
import { isolateText } from '@/lib/format/bidi';
import { formatPercentage } from '@/lib/format/numbers';
import { playResultHaptic } from '@/lib/haptics';
import { watchDeadlines } from '@/lib/quiz/deadlines';
import { sendQueuedSubmissions, submissionQueueStore } from '@/lib/quiz/submission-queue';
import { getScoreTone } from '@/lib/theme/tones';
import { showToast } from '@/lib/toast';

/** Submits attempts whose time is up, sends the queue, and announces each result. */
export function useSubmissionSync(): void {
  const userId = useUser()?.id;
  useEffect(() => (userId ? watchDeadlines(userId) : undefined), [userId]);
  useResumableTask(sendQueuedSubmissions);
  useRetryAfterFailure();
  useResultAnnouncement();
}

function useRetryAfterFailure(): void {
  const failureCount = useStore(submissionQueueStore, (queue) => queue.failureCount);
  const isOnline = useIsOnline();
  useEffect(() => {
    // Offline, the reconnection sends the queue.
    if (failureCount === 0 || !isOnline) return undefined;
    const delayMs = calculateRetryDelayMs(failureCount, Math.random());
    const timer = setTimeout(sendQueuedSubmissions, delayMs);
    return () => clearTimeout(timer);
  }, [failureCount, isOnline]);
}

function useResultAnnouncement(): void {
  const { t } = useLingui();
  const pathname = usePathname();

  const announceResult = useEffectEvent((result: Schemas['AttemptResult']) => {
    playResultHaptic(getScoreTone(result.percentage) !== 'danger');
    // The attempt's own screens show the result themselves.
    if (pathname.endsWith(result.id)) return;
    const quizTitle = isolateText(result.quizTitle);
    const percentage = formatPercentage(result.percentage);
    showToast(t`Your result in ${quizTitle}: ${percentage}`);
  });

  useEffect(
    () =>
      submissionQueueStore.subscribe(({ lastResult }, previousQueue) => {
        if (lastResult && lastResult !== previousQueue.lastResult) announceResult(lastResult);
      }),
    [],
  );
}
