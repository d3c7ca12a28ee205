import { type InfiniteData, useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Dayjs } from 'dayjs';
import { type PagedQuery, usePagedQuery } from '@/hooks/app/usePagedQuery';
import { api } from '@/lib/api/client';
import { exportCsv } from '@/lib/api/export-csv';
import { invalidateQueryGroups, queryClient } from '@/lib/api/query-client';
import type { Schemas } from '@/lib/api/types';
import type { CodeState, SubscriptionCode } from '@/lib/codes/descriptions';
import { refreshTeacherCourse } from '@/lib/editor/course-cache';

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

/** Refetching takes one request for each loaded page, so the changed row does not wait for it. */
async function cacheCode(changedCode: SubscriptionCode): Promise<void> {
  const filters = { queryKey: ['codes', changedCode.courseId] } as const;
  await queryClient.cancelQueries(filters);
  queryClient.setQueriesData<InfiniteData<Schemas['CodePage']>>(
    filters,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.map((code) => (code.id === changedCode.id ? changedCode : code)),
        })),
      },
  );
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
    onSuccess: () => {
      void invalidateQueryGroups('codes');
      refreshTeacherCourse(courseId);
    },
  });
}

/** Opens the share sheet with one batch, or without `batchId` with all of the course's codes. */
export function useExportCodes(
  courseId: string,
): UseMutationResult<void, Error, { batchId?: string }> {
  return useMutation({
    mutationFn: (filter: { batchId?: string }) => exportCsv('codes', courseId, filter),
  });
}

export type CodeChange = 'revoke' | 'reset-devices';

export function useChangeCode(
  change: CodeChange,
): UseMutationResult<SubscriptionCode, Error, string> {
  return useMutation({
    mutationFn: (id: string) => api.post(`/codes/{id}/${change}`, { path: { id } }),
    onSuccess: async (code) => {
      await cacheCode(code);
      void invalidateQueryGroups('codes', 'reports');
      refreshTeacherCourse(code.courseId);
    },
  });
}
