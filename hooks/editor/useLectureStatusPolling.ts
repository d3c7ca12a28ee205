import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsScreenActive } from '@/hooks/app/useIsScreenActive';
import type { Schemas } from '@/lib/api/types';

const POLL_INTERVAL_MS = 5000;

/** Refetches the course while the screen is shown and a lecture is uploading or processing. */
export function useLectureStatusPolling({
  data,
  refetch,
}: UseQueryResult<Schemas['CourseDetail']>): void {
  const isScreenActive = useIsScreenActive();
  const hasPendingLecture = data?.lectures.some(
    ({ status }) => status === 'uploading' || status === 'processing',
  );

  useEffect(() => {
    if (!isScreenActive || !hasPendingLecture) return undefined;
    const timer = setInterval(() => refetch({ cancelRefetch: false }), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isScreenActive, hasPendingLecture, refetch]);
}
