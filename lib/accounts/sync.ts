import { sessionStore } from '../session/store';
import { resolveInterruptedDeletion } from './deletion';
import { refreshProfile, sendUnsentPreferences } from './profile';
import { sendQueuedSignOuts } from './sign-out';

async function syncProfile(): Promise<void> {
  await sendUnsentPreferences();
  if (sessionStore.getState().user) await refreshProfile();
}

/** Sends what is waiting and reloads the profile. Never rejects: a failure waits for the next call. */
export async function syncAccount(): Promise<void> {
  await Promise.allSettled([syncProfile(), sendQueuedSignOuts(), resolveInterruptedDeletion()]);
}
