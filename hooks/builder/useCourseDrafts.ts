import { useQuery } from '@tanstack/react-query';
import { useIsScreenActive } from '@/hooks/app/useIsScreenActive';
import { useStorageUserId } from '@/hooks/app/useUser';
import { type QuizDraft, quizDrafts } from '@/lib/builder/drafts';

/** Read each time the screen is shown. `useCollection` would reread on each keystroke in the builder. */
export function useCourseDrafts(courseId: string): QuizDraft[] {
  const userId = useStorageUserId();
  const { data: drafts = [] } = useQuery({
    queryKey: ['local', quizDrafts.name, userId],
    queryFn: () => quizDrafts.list(userId),
    enabled: useIsScreenActive(),
    networkMode: 'always',
    staleTime: 0,
    meta: { isTransient: true },
  });
  return drafts.filter((draft) => draft.courseId === courseId);
}
