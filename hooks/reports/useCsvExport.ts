import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useErrorToast } from '@/hooks/app/useErrorToast';
import { exportCsv, type ExportType } from '@/lib/api/export-csv';

/** Shares the students of the course `id`, or the attempts of the quiz `id`. */
export function useCsvExport(type: ExportType, id: string): UseMutationResult<void, unknown, void> {
  return useMutation({
    mutationFn: () => exportCsv(type, id),
    onError: useErrorToast(),
  });
}
