import { msg } from '@lingui/core/macro';
import { api } from '../api/client';
import type { Schemas, User } from '../api/types';
import { i18n } from '../i18n';
import { createSerialQueue } from '../serial-queue';
import { sessionStore, updateSessionUser } from '../session/store';
import { settingsStore } from '../settings';
import { Collection } from '../storage/collection';
import { showToast } from '../toast';

type Preferences = Pick<User, 'locale' | 'theme'>;

const PREFERENCES_KEY = 'preferences';

/** A language and theme that were chosen on this phone and that the account does not have yet. */
const unsentPreferences = new Collection<Preferences>('unsent-preferences');

export function getPreferences(): Preferences {
  const { locale, theme } = settingsStore.getState();
  return { locale, theme };
}

export async function updateProfile(changes: Schemas['ProfileChanges']): Promise<void> {
  await updateSessionUser(await api.patch('/me', { body: changes }));
}

/** Loads changes made elsewhere, such as a teacher approval. */
export async function refreshProfile(): Promise<void> {
  const previousUser = sessionStore.getState().user;
  const user = await api.get('/me');
  // A change that was saved during the request is newer than this reply.
  if (sessionStore.getState().user !== previousUser) return;
  await updateSessionUser(user);
  if (previousUser?.role === 'student' && user.role === 'teacher') {
    showToast(i18n.t(msg`You're approved as a teacher. Start from the Dashboard.`));
  }
}

async function sendPreferencesOnce(): Promise<void> {
  const userId = sessionStore.getState().user?.id;
  if (!userId) return;
  const preferences = await unsentPreferences.get(userId, PREFERENCES_KEY);
  if (!preferences || sessionStore.getState().user?.id !== userId) return;

  await updateProfile(preferences);
  const { locale, theme } = getPreferences();
  const isLatest = locale === preferences.locale && theme === preferences.theme;
  if (isLatest) await unsentPreferences.remove(userId, PREFERENCES_KEY);
}

const runSerially = createSerialQueue();

/** Sends run in order, so the latest choice arrives last. A failure leaves it for the next call. */
export function sendUnsentPreferences(): Promise<void> {
  return runSerially(sendPreferencesOnce).catch(() => {});
}

/** Applies `changes` at once, and saves them to the account when there is a connection. */
export async function changePreferences(changes: Partial<Preferences>): Promise<void> {
  settingsStore.setState(changes);
  const { user } = sessionStore.getState();
  if (!user) return;
  await unsentPreferences.put(user.id, PREFERENCES_KEY, getPreferences());
  await sendUnsentPreferences();
}

/** Switches to the account's language and theme, unless this phone holds a newer choice. */
export async function applyAccountPreferences(user: User): Promise<void> {
  const { locale, theme } = (await unsentPreferences.get(user.id, PREFERENCES_KEY)) ?? user;
  settingsStore.setState({ locale, theme });
}
