import { useStore } from 'zustand';
import type { User } from '@/lib/api/types';
import { sessionStore } from '@/lib/session/store';
import { GUEST_USER_ID } from '@/lib/storage/collection';

/** The signed-in user, or null for a guest. */
export function useUser(): User | null {
  return useStore(sessionStore, (session) => session.user);
}

/** The `userId` to pass to a Collection. */
export function useStorageUserId(): string {
  return useStore(sessionStore, (session) => session.user?.id ?? GUEST_USER_ID);
}
