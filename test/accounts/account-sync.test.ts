import { onlineManager } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { deleteAccount } from '@/lib/accounts/deletion';
import { applyAccountPreferences, changePreferences } from '@/lib/accounts/profile';
import { signOut } from '@/lib/accounts/sign-out';
import { syncAccount } from '@/lib/accounts/sync';
import { getDeviceServices } from '@/lib/device/services';
import { endSession, sessionStore } from '@/lib/session/store';
import { settingsStore } from '@/lib/settings';
import { Collection } from '@/lib/storage/collection';
import { addJob } from '@/lib/uploads/jobs';
import { createErrorReply, getRequests, mockRoute } from '../support/mock-api';
import { signIn } from '../support/users';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

const drafts = new Collection('drafts');

async function signInWithDraft() {
  const user = await signIn();
  await drafts.put(user.id, 'key', 'draft');
  return user;
}

async function signOutOffline() {
  onlineManager.setOnline(false);
  await signOut();
  await syncAccount();
  onlineManager.setOnline(true);
}

test('a sign-out is sent once although the account syncs at the same moment', async () => {
  await signIn();
  mockRoute('POST /auth/sign-out', undefined);
  await signOut();
  await syncAccount();
  expect(getRequests('POST /auth/sign-out')).toHaveLength(1);
});

describe('signing out offline', () => {
  test("ends the server's session later, once, with the old token", async () => {
    const user = await signIn();
    await signOutOffline();
    expect(sessionStore.getState().user).toBeNull();
    await signIn();
    mockRoute('POST /auth/sign-out', undefined);
    await syncAccount();
    await syncAccount();
    expect(getRequests('POST /auth/sign-out')).toMatchObject([{ token: `token-${user.id}` }]);
  });

  test("a 401 for the old token leaves the next user's session alone", async () => {
    await signIn();
    await signOutOffline();
    const nextUser = await signIn();
    mockRoute('POST /auth/sign-out', createErrorReply(401, 'unauthenticated'));
    await syncAccount();
    expect(sessionStore.getState().user).toEqual(nextUser);
  });
});

describe('an unsent theme', () => {
  let user;
  beforeEach(async () => {
    user = await signIn({ theme: 'day' });
    onlineManager.setOnline(false);
    await changePreferences({ theme: 'night' });
    await signOutOffline();
  });

  test('is not sent for the next user', async () => {
    await signIn();
    await syncAccount();
    expect(getRequests('PATCH /me')).toEqual([]);
  });

  test("wins over the account's older theme at the next sign-in", async () => {
    settingsStore.setState({ theme: 'system' });
    await applyAccountPreferences(user);
    expect(settingsStore.getState().theme).toBe('night');
  });
});

describe('account deletion', () => {
  test("erases only that user's records", async () => {
    const otherUser = await signInWithDraft();
    const user = await signInWithDraft();
    mockRoute('DELETE /me', undefined);
    await deleteAccount();
    expect(await drafts.list(user.id)).toEqual([]);
    expect(await drafts.list(otherUser.id)).toEqual(['draft']);
  });

  test("deletes the files of the user's uploads", async () => {
    const user = await signIn();
    const { keptFiles } = getDeviceServices().uploadFiles;
    keptFiles.add('job-1');
    await addJob({ id: 'job-1', userId: user.id, state: 'paused' });
    mockRoute('DELETE /me', undefined);
    await deleteAccount();
    expect([...keptFiles]).toEqual([]);
  });

  test('clears the image cache', async () => {
    await signIn();
    mockRoute('DELETE /me', undefined);
    Image.clearDiskCache.mockClear();
    await deleteAccount();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  test('with a lost reply erases the records once the session has ended', async () => {
    const user = await signInWithDraft();
    await expect(deleteAccount()).rejects.toMatchObject({ code: 'network_error' });
    await endSession();
    await syncAccount();
    expect(await drafts.list(user.id)).toEqual([]);
  });

  test('that never reached the server erases nothing', async () => {
    const user = await signInWithDraft();
    await expect(deleteAccount()).rejects.toMatchObject({ code: 'network_error' });
    mockRoute('GET /me', user);
    await syncAccount();
    await endSession();
    await syncAccount();
    expect(await drafts.list(user.id)).toEqual(['draft']);
  });
});
