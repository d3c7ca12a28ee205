import { useAccountSync } from '@/hooks/accounts/useAccountSync';
import { useChatSync } from '@/hooks/chat/useChatSync';
import { useProgressSync } from '@/hooks/lectures/useProgressSync';
import { useSubmissionSync } from '@/hooks/quiz/useSubmissionSync';
import { useUploadSync } from '@/hooks/uploads/useUploadSync';

/** Runs the queues and listeners that outlive every screen. */
export function BackgroundSync(): null {
  useAccountSync();
  useSubmissionSync();
  useProgressSync();
  useChatSync();
  useUploadSync();
  return null;
}
