import { useStore } from 'zustand';
import { type Transfer, transferStore } from '@/lib/uploads/progress';

/** The job's progress while it is running, and otherwise null. It changes several times a second. */
export function useTransfer(jobId: string): Transfer | null {
  return useStore(transferStore, ({ transfer }) => (transfer?.jobId === jobId ? transfer : null));
}
