import { useQuery } from '@tanstack/react-query';
import { useIsScreenActive } from '@/hooks/app/useIsScreenActive';
import { useStorageUserId } from '@/hooks/app/useUser';
import { type QuizDraft, quizDrafts } from '@/lib/builder/drafts';

interface CourseDrafts {
  /** The draft of a quiz that is not on the server yet. */
  newQuizDraft: QuizDraft | undefined;
  hasDraft(quizId: string): boolean;
}

/** Read each time the screen is shown. `useCollection` would reread on each keystroke in the builder. */
export function useCourseDrafts(courseId: string): CourseDrafts {
  const userId = useStorageUserId();
  const { data: drafts = [] } = useQuery({
    queryKey: ['local', quizDrafts.name, userId],
    queryFn: () => quizDrafts.list(userId),
    enabled: useIsScreenActive(),
    networkMode: 'always',
    staleTime: 0,
    meta: { isTransient: true },
  });
  return {
    newQuizDraft: drafts.find((draft) => draft.courseId === courseId && !draft.quizId),
    hasDraft: (quizId) => drafts.some((draft) => draft.quizId === quizId),
  };
}
