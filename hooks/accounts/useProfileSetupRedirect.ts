import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useUser } from '@/hooks/app/useUser';

const SIGN_IN_PATHS = ['/sign-in', '/profile-setup'];

/** Opens Profile Setup for an account without a name, as when the app was killed during it. */
export function useProfileSetupRedirect(): void {
  const hasNoName = useUser()?.displayName === null;
  const isSigningIn = SIGN_IN_PATHS.includes(usePathname());
  useEffect(() => {
    if (hasNoName && !isSigningIn) router.navigate('/profile-setup');
  }, [hasNoName, isSigningIn]);
}
