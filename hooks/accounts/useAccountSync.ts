import { useEffect } from 'react';
import { useUser } from '@/hooks/app/useUser';
import { syncAccount } from '@/lib/accounts/sync';
import { subscribeToResume } from '@/lib/connectivity';
import { useProfileSetupRedirect } from './useProfileSetupRedirect';

const APPROVAL_POLL_INTERVAL_MS = 60_000;

/** Keeps the account in step with the server. It runs for a guest too, to finish a sign-out. */
export function useAccountSync(): void {
  const user = useUser();
  const userId = user?.id;
  const isAwaitingApproval = user?.teacherStatus === 'pending';
  useProfileSetupRedirect();

  useEffect(() => {
    void syncAccount();
    return subscribeToResume(() => void syncAccount());
  }, [userId]);

  useEffect(() => {
    if (!isAwaitingApproval) return undefined;
    const timer = setInterval(() => void syncAccount(), APPROVAL_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isAwaitingApproval]);
}
