import { useUser } from '@/hooks/app/useUser';

/** Only a signed-in student receives notifications. */
export function useIsStudent(): boolean {
  return useUser()?.role === 'student';
}
