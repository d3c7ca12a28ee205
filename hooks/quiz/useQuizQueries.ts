import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

export function useQuizOverview(id: string): UseQueryResult<Schemas['QuizOverview']> {
  return useQuery({
    queryKey: ['quizzes', 'overview', id],
    queryFn: ({ signal }) => api.get('/quizzes/{id}/overview', { path: { id }, signal }),
    // A code may have been redeemed or revoked since the last visit.
    staleTime: 0,
  });
}

export function useAttemptResult(id: string): UseQueryResult<Schemas['AttemptResult']> {
  return useQuery({
    queryKey: ['attempts', id],
    queryFn: ({ signal }) => api.get('/attempts/{id}', { path: { id }, signal }),
  });
}
