import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStorageUserId } from '@/hooks/app/useUser';
import { type QuizDraft, quizDrafts } from '@/lib/builder/drafts';

/** The draft that was stored when the screen opened. Later writes do not update it. */
export function useStoredDraft(draftKey: string): UseQueryResult<QuizDraft | null> {
  const userId = useStorageUserId();
  return useQuery({
    queryKey: ['local', 'stored-quiz-draft', userId, draftKey],
    queryFn: async () => (await quizDrafts.get(userId, draftKey)) ?? null,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    meta: { isTransient: true },
  });
}
