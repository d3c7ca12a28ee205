import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useErrorToast } from '@/hooks/app/useErrorToast';
import { api, resolveApiUrl } from '@/lib/api/client';

/** Opens the lecture's PDF note in the system's viewer. */
export function useOpenNote(lectureId: string): { openNote(): void; isOpening: boolean } {
  const mutation = useMutation({
    mutationFn: async () => {
      const note = await api.get('/lectures/{id}/note', { path: { id: lectureId } });
      await openURL(resolveApiUrl(note.url));
    },
    onError: useErrorToast(),
  });
  return { openNote: mutation.mutate, isOpening: mutation.isPending };
}
