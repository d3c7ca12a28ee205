import { useLingui } from '@lingui/react/macro';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/lib/api/client';
import { getErrorCode } from '@/lib/api/errors';
import { showToast } from '@/lib/toast';
import { invalidateQuizQueries } from './useSaveQuiz';

async function deleteQuiz(id: string): Promise<void> {
  try {
    await api.delete('/quizzes/{id}', { path: { id } });
  } catch (error) {
    // A retry after a lost reply finds the quiz already deleted.
    if (getErrorCode(error) !== 'not_found') throw error;
  }
}

export function useDeleteQuiz(
  onDeleted: () => Promise<void>,
): UseMutationResult<void, Error, string> {
  const { t } = useLingui();
  return useMutation({
    mutationFn: deleteQuiz,
    onSuccess: async () => {
      showToast(t`The quiz was deleted.`);
      await onDeleted();
      void invalidateQuizQueries();
    },
  });
}
