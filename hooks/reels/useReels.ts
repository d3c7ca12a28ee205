import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { type PagedQuery, usePagedQuery } from '@/hooks/app/usePagedQuery';
import { api } from '@/lib/api/client';
import { invalidateQueryGroups } from '@/lib/api/query-client';
import type { Page, Schemas } from '@/lib/api/types';
import { dropTargetUploads } from '@/lib/uploads/queue';

export type ReelsQuery = PagedQuery<Page<Schemas['Reel']>>;

/** The user's feed, or the reels of `teacherId`. */
export function useReelFeed(teacherId?: string): ReelsQuery {
  return usePagedQuery({
    queryKey: ['reels', 'feed', teacherId],
    fetchPage: (cursor, signal) => api.get('/reels', { query: { teacherId, cursor }, signal }),
  });
}

export function useMyReels(): ReelsQuery {
  return usePagedQuery({
    queryKey: ['reels', 'mine'],
    fetchPage: (cursor, signal) => api.get('/me/reels', { query: { cursor }, signal }),
  });
}

export function useDeleteReel(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (id) => api.delete('/reels/{id}', { path: { id } }),
    onSuccess: async (_reply, id) => {
      await dropTargetUploads(id);
      await invalidateQueryGroups('reels', 'courses');
    },
  });
}
