import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useErrorToast } from '@/hooks/app/useErrorToast';
import { api, resolveApiUrl } from '@/lib/api/client';

/** Returns the function that opens the lecture's PDF note in the system's viewer. */
export function useOpenNote(lectureId: string): () => void {
  const mutation = useMutation({
    mutationFn: async () => {
      const note = await api.get('/lectures/{id}/note', { path: { id: lectureId } });
      await openURL(resolveApiUrl(note.url));
    },
    onError: useErrorToast(),
  });
  return () => {
    if (!mutation.isPending) mutation.mutate();
  };
}
