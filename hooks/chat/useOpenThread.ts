import { useMutation } from '@tanstack/react-query';
import { useErrorToast } from '@/hooks/app/useErrorToast';
import { api } from '@/lib/api/client';
import { getErrorCode } from '@/lib/api/errors';
import { invalidateQueryGroups } from '@/lib/api/query-client';
import { showThread } from '@/lib/chat/threads';
import { getDeniedAccess } from '@/lib/courses/access';
import { openRedeem } from '@/lib/navigation';

interface ThreadTarget {
  courseId: string;
  /** Given by the course's teacher. */
  studentId?: string;
}

/** Opens the thread of a course. A guest or a student without access is led to Redeem Code. */
export function useOpenThread(): { openThread(target: ThreadTarget): void; isOpening: boolean } {
  const showError = useErrorToast();
  const mutation = useMutation({
    mutationFn: (target: ThreadTarget) => api.post('/threads', { body: target }),
    onSuccess: (thread) => {
      void invalidateQueryGroups('threads');
      showThread(thread);
    },
    onError: (error, { courseId }) => {
      const isGuest = getErrorCode(error) === 'unauthenticated';
      if (isGuest || getDeniedAccess(error)) openRedeem({ courseId });
      else showError(error);
    },
  });

  return {
    openThread: (target) => {
      if (!mutation.isPending) mutation.mutate(target);
    },
    isOpening: mutation.isPending,
  };
}
