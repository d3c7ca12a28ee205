import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { api } from '../api/client';
import { ApiError, isRefusal } from '../api/errors';
import { endSession, sessionStore } from '../session/store';
import { deleteUserRecords } from '../storage/collection';
import { deleteUploadFiles } from '../uploads/jobs';

/** The id of the user whose deletion was requested and whose data is still on this phone. */
const DELETING_USER_KEY = 'deletingUserId';

export interface PublishedCourse {
  id: string;
  title: string;
}

/** The courses that a refused deletion asks the teacher to unpublish. */
export function getPublishedCourses(error: unknown): PublishedCourse[] | undefined {
  if (!(error instanceof ApiError) || error.code !== 'courses_still_published') return undefined;
  return error.details.courses as PublishedCourse[];
}

async function eraseLocalData(userId: string): Promise<void> {
  // The files go first, because the records name them.
  await deleteUploadFiles(userId);
  await deleteUserRecords(userId);
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  await AsyncStorage.removeItem(DELETING_USER_KEY);
}

/** Deletes the account on the server, signs out, and erases the user's data from this phone. */
export async function deleteAccount(): Promise<void> {
  const userId = sessionStore.getState().user?.id;
  if (!userId) return;
  await AsyncStorage.setItem(DELETING_USER_KEY, userId);
  try {
    await api.delete('/me');
  } catch (error) {
    if (isRefusal(error)) await AsyncStorage.removeItem(DELETING_USER_KEY);
    throw error;
  }
  await endSession();
  await eraseLocalData(userId);
}

/**
 * Settles a deletion whose reply was lost, or during which the app was killed. If the session has
 * ended since, the data is erased. If the account still answers, the request never arrived.
 */
export async function resolveInterruptedDeletion(): Promise<void> {
  const userId = await AsyncStorage.getItem(DELETING_USER_KEY);
  if (!userId) return;
  if (sessionStore.getState().user?.id !== userId) return eraseLocalData(userId);
  await api.get('/me');
  await AsyncStorage.removeItem(DELETING_USER_KEY);
}
