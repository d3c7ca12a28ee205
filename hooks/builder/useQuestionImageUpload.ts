import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useErrorToast } from '@/hooks/app/useErrorToast';
import type { Schemas } from '@/lib/api/types';
import { type CompressedImage, uploadImage } from '@/lib/images';

const MUTATION_KEY = ['question-image'];

/** `onUpload` and the error toast still run after the question has been collapsed. */
export function useQuestionImageUpload(
  onUpload: (imageKey: string) => void,
): UseMutationResult<Schemas['Image'], unknown, CompressedImage> {
  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (image) => uploadImage(image, 'question'),
    onSuccess: ({ key }) => onUpload(key),
    onError: useErrorToast(),
  });
}

export function useIsUploadingQuestionImage(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}
