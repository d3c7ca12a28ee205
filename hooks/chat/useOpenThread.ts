import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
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
  const navigation = useNavigation();
  const showError = useErrorToast();
  const mutation = useMutation({
    mutationFn: (target: ThreadTarget) => api.post('/threads', { body: target }),
    onSuccess: (thread) => {
      void invalidateQueryGroups('threads');
      // The user may have left this screen while the request was under way.
      if (navigation.isFocused()) showThread(thread);
    },
    onError: (error, { courseId }) => {
      if (!navigation.isFocused()) return;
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
