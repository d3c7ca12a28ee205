import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import dayjs, { type Dayjs } from 'dayjs';
import { type PagedQuery, usePagedQuery } from '@/hooks/app/usePagedQuery';
import { api } from '@/lib/api/client';
import { shareCsvReply } from '@/lib/api/export-csv';
import { invalidateQueryGroups } from '@/lib/api/query-client';
import type { Schemas } from '@/lib/api/types';
import type { CodeState, SubscriptionCode } from '@/lib/codes/descriptions';

const EXPORT_TIMEOUT_MS = 120_000;

export interface CodeFilter {
  search: string;
  state: CodeState | undefined;
}

export interface CodeBatchOptions {
  codeCount: number;
  maxDevices: number;
  /** The last day to redeem, in the phone's time zone. */
  expiryDay: Dayjs | null;
}

function refreshCodes(): void {
  void invalidateQueryGroups('codes', 'courses', 'reports');
}

export function useCodes(
  courseId: string,
  { search, state }: CodeFilter,
): PagedQuery<Schemas['CodePage']> {
  return usePagedQuery({
    queryKey: ['codes', courseId, { search, state }],
    fetchPage: (cursor, signal) =>
      api.get('/courses/{id}/codes', {
        path: { id: courseId },
        query: { search, state, cursor },
        signal,
      }),
    isTransient: search !== '',
  });
}

export function useGenerateCodes(
  courseId: string,
): UseMutationResult<Schemas['CodeBatch'], Error, CodeBatchOptions> {
  return useMutation({
    mutationFn: ({ expiryDay, ...limits }: CodeBatchOptions) =>
      api.post('/courses/{id}/codes', {
        path: { id: courseId },
        body: { ...limits, expiresAt: expiryDay?.endOf('day').toISOString() },
      }),
    onSuccess: refreshCodes,
  });
}

/** Opens the share sheet with one batch, or without `batchId` with all of the course's codes. */
export function useExportCodes(
  courseId: string,
): UseMutationResult<void, Error, { batchId?: string }> {
  return useMutation({
    mutationFn: async ({ batchId }: { batchId?: string }) => {
      const csv = await api.get('/courses/{id}/codes/export', {
        path: { id: courseId },
        query: { batchId, utcOffsetMin: dayjs().utcOffset() },
        timeoutMs: EXPORT_TIMEOUT_MS,
      });
      await shareCsvReply(`mirqat-codes-${dayjs().format('YYYY-MM-DD-HHmm')}.csv`, csv);
    },
  });
}

export type CodeChange = 'revoke' | 'reset-devices';

export function useChangeCode(
  change: CodeChange,
): UseMutationResult<SubscriptionCode, Error, string> {
  return useMutation({
    mutationFn: (id: string) => api.post(`/codes/{id}/${change}`, { path: { id } }),
    onSuccess: refreshCodes,
  });
}
