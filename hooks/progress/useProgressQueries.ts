import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type PagedQuery, usePagedQuery } from '@/hooks/app/usePagedQuery';
import type { AttemptFilter } from '@/hooks/quiz/useStoredAttempts';
import { api } from '@/lib/api/client';
import type { Page, Reply, Schemas } from '@/lib/api/types';

export function useProgress(): UseQueryResult<Schemas['ProgressOverview']> {
  return useQuery({
    queryKey: ['progress', 'overview'],
    queryFn: ({ signal }) => api.get('/me/progress', { signal }),
  });
}

export type AttemptHistoryQuery = PagedQuery<Page<Schemas['AttemptSummary']>>;

export function useAttemptHistory(filter: AttemptFilter): AttemptHistoryQuery {
  return usePagedQuery({
    queryKey: ['progress', 'attempts', filter],
    fetchPage: (cursor, signal) =>
      api.get('/me/attempts', { query: { ...filter, cursor }, signal }),
  });
}

export function useCourseScores(courseId: string): UseQueryResult<Schemas['ScoreSeries']> {
  return useQuery({
    queryKey: ['progress', 'scores', courseId],
    queryFn: ({ signal }) => api.get('/me/scores', { query: { courseId }, signal }),
  });
}

export type IncorrectAnswersQuery = PagedQuery<Reply<'get', '/me/incorrect-answers'>>;

export function useIncorrectAnswers(courseId: string | undefined): IncorrectAnswersQuery {
  return usePagedQuery({
    queryKey: ['progress', 'incorrect-answers', { courseId }],
    fetchPage: (cursor, signal) =>
      api.get('/me/incorrect-answers', { query: { courseId, cursor }, signal }),
  });
}
