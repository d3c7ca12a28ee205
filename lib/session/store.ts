import { create } from 'zustand';
import type { User } from '../api/types';
import { getDeviceServices } from '../device/services';
import { GUEST_USER_ID } from '../storage/collection';

const SESSION_KEY = 'session';

type SessionState = { token: string; user: User } | { token: null; user: null };

const SIGNED_OUT: SessionState = { token: null, user: null };

/** The user is stored with the token, so a cold start without a network is still signed in. */
export const sessionStore = create<SessionState>()(() => SIGNED_OUT);

/** The `userId` under which the current user's, or the guest's, records are stored. */
export function getStorageUserId(): string {
  return sessionStore.getState().user?.id ?? GUEST_USER_ID;
}

/** Rejects when the keychain is unavailable, which does not mean signed out. */
export async function restoreSession(): Promise<void> {
  const storedSession = await getDeviceServices().secureStorage.getItem(SESSION_KEY);
  sessionStore.setState(storedSession ? JSON.parse(storedSession) : SIGNED_OUT);
}

export async function startSession(token: string, user: User): Promise<void> {
  await getDeviceServices().secureStorage.setItem(SESSION_KEY, JSON.stringify({ token, user }));
  sessionStore.setState({ token, user });
}

export async function updateSessionUser(user: User): Promise<void> {
  const session = sessionStore.getState();
  if (session.token === null || session.user.id !== user.id) return;
  sessionStore.setState({ token: session.token, user });
  await getDeviceServices().secureStorage.setItem(
    SESSION_KEY,
    JSON.stringify(sessionStore.getState()),
  );
}

/** Ends the session on this phone. The user's queues and drafts wait for their next sign-in. */
export async function endSession(): Promise<void> {
  sessionStore.setState(SIGNED_OUT);
  await getDeviceServices().secureStorage.deleteItem(SESSION_KEY);
}
