import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsScreenActive } from '@/hooks/app/useIsScreenActive';
import type { Schemas } from '@/lib/api/types';

const POLL_INTERVAL_MS = 5000;

/** Refetches the course while the screen is shown and a lecture is processing. */
export function useLectureStatusPolling({
  data,
  refetch,
}: UseQueryResult<Schemas['CourseDetail']>): void {
  const isScreenActive = useIsScreenActive();
  // A lecture can await its video for days. This phone's upload queue reports its own changes.
  const isProcessing = data?.lectures.some(({ status }) => status === 'processing');

  useEffect(() => {
    if (!isScreenActive || !isProcessing) return undefined;
    const timer = setInterval(() => refetch({ cancelRefetch: false }), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isScreenActive, isProcessing, refetch]);
}
