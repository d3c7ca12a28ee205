import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useErrorToast } from '@/hooks/app/useErrorToast';
import { api } from '@/lib/api/client';
import { shareCsvReply } from '@/lib/api/export-csv';

const EXPORT_TIMEOUT_MS = 120_000;

const EXPORT_PATHS = {
  students: '/courses/{id}/students/export',
  attempts: '/quizzes/{id}/attempts/export',
} as const;

/** Shares the students of the course `id`, or the attempts of the quiz `id`. */
export function useCsvExport(
  report: keyof typeof EXPORT_PATHS,
  id: string,
): UseMutationResult<void, unknown, void> {
  return useMutation({
    mutationFn: async () => {
      const csv = await api.get(EXPORT_PATHS[report], {
        path: { id },
        query: { utcOffsetMin: dayjs().utcOffset() },
        timeoutMs: EXPORT_TIMEOUT_MS,
      });
      await shareCsvReply(`mirqat-${report}-${dayjs().format('YYYY-MM-DD')}.csv`, csv);
    },
    onError: useErrorToast(),
  });
}
