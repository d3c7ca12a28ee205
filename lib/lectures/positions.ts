import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from '../api/client';
import { GUEST_USER_ID } from '../storage/collection';
import { getQueuedPosition, sendQueuedProgress } from './progress-queue';

function getGuestPositionKey(lectureId: string): string {
  return `guest-position:${lectureId}`;
}

export function saveGuestPosition(lectureId: string, positionSec: number): Promise<void> {
  return AsyncStorage.setItem(getGuestPositionKey(lectureId), String(positionSec));
}

async function loadGuestPosition(lectureId: string): Promise<number> {
  return Number(await AsyncStorage.getItem(getGuestPositionKey(lectureId)));
}

/** Where the user left the lecture, on any device. A cached course could be out of date. */
export async function loadSavedPosition(userId: string, lectureId: string): Promise<number> {
  if (userId === GUEST_USER_ID) return loadGuestPosition(lectureId);
  // The server decides between a position from offline and a newer one from another device.
  if ((await getQueuedPosition(userId, lectureId)) !== undefined) await sendQueuedProgress();
  const queuedPositionSec = await getQueuedPosition(userId, lectureId);
  if (queuedPositionSec !== undefined) return queuedPositionSec;
  const progress = await api.get('/lectures/{id}/progress', { path: { id: lectureId } });
  // A guest who signs in during a free lecture continues where they were.
  return progress.positionSec || loadGuestPosition(lectureId);
}
