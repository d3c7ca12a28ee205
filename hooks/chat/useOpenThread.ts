import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useErrorToast } from '@/hooks/app/useErrorToast';
import { api } from '@/lib/api/client';
import { invalidateQueryGroups } from '@/lib/api/query-client';
import { getErrorCode } from '@/lib/api/errors';
import { openRedeem } from '@/lib/navigation';

interface ThreadTarget {
  courseId: string;
  /** Given by the course's teacher. */
  studentId?: string;
}

const ACCESS_ERROR_CODES = [
  'unauthenticated',
  'not_enrolled',
  'device_not_bound',
  'access_revoked',
];

/** Opens the thread of a course. A guest or a student without access is led to Redeem Code. */
export function useOpenThread(): { openThread(target: ThreadTarget): void; isOpening: boolean } {
  const showError = useErrorToast();
  const mutation = useMutation({
    mutationFn: (target: ThreadTarget) => api.post('/threads', { body: target }),
    onSuccess: (thread) => {
      void invalidateQueryGroups('threads');
      router.push(`/threads/${thread.id}`);
    },
    onError: (error, { courseId }) => {
      if (ACCESS_ERROR_CODES.includes(getErrorCode(error) ?? '')) openRedeem({ courseId });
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
