import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AppQueryKey } from '@/lib/api/query-keys';
import type { Quiz } from '@/lib/builder/quiz-form';
import { fetchQuiz } from '@/lib/builder/requests';

export function getEditableQuizKey(quizId: string): AppQueryKey {
  return ['quizzes', 'editable', quizId];
}

export function useEditableQuiz(quizId: string): UseQueryResult<Quiz> {
  return useQuery({
    queryKey: getEditableQuizKey(quizId),
    queryFn: () => fetchQuiz(quizId),
    staleTime: 0,
  });
}
