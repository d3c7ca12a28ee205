import { randomUUID } from 'expo-crypto';
import { api } from '../api/client';
import { isRefusal } from '../api/errors';
import type { Schemas } from '../api/types';
import { invalidateOwnCourses } from '../courses/queries';
import { createSerialQueue } from '../serial-queue';
import { getStorageUserId } from '../session/store';
import { Collection } from '../storage/collection';
import { mergeRanges, type WatchedRange } from './watched-ranges';

const MAX_AGE_SEC = 365 * 24 * 60 * 60;

interface UnsavedProgress {
  lectureId: string;
  positionSec: number;
  watchedRanges: WatchedRange[];
}

interface ProgressRecord extends UnsavedProgress {
  id: string;
  recordedAtMs: number;
}

/** The server's replies, by lecture id. */
type SavedProgress = Map<string, Schemas['LectureProgress']>;

// Records are only added and removed, so saving during a send cannot lose anything.
const progressRecords = new Collection<ProgressRecord>('lecture-progress');

export function enqueueProgress(userId: string, progress: UnsavedProgress): Promise<void> {
  const id = randomUUID();
  return progressRecords.put(userId, id, { ...progress, id, recordedAtMs: Date.now() });
}

/** The latest position in `lectureId` that the server does not have yet. */
export async function getQueuedPosition(
  userId: string,
  lectureId: string,
): Promise<number | undefined> {
  const records = await progressRecords.list(userId);
  return records.filter((record) => record.lectureId === lectureId).at(-1)?.positionSec;
}

function sendRecords(
  latestRecord: ProgressRecord,
  records: ProgressRecord[],
): Promise<Schemas['LectureProgress']> {
  const ageSec = Math.floor((Date.now() - latestRecord.recordedAtMs) / 1000);
  return api.put('/lectures/{id}/progress', {
    path: { id: latestRecord.lectureId },
    body: {
      positionSec: latestRecord.positionSec,
      watchedRanges: mergeRanges(records.flatMap((record) => record.watchedRanges)),
      // The phone's clock may have been changed since.
      ageSec: Math.min(Math.max(ageSec, 0), MAX_AGE_SEC),
    },
  });
}

/** Sends one request for each lecture, and stops at the first failure that a retry could fix. */
async function sendAllRecords(): Promise<SavedProgress> {
  const userId = getStorageUserId();
  const records = await progressRecords.list(userId);
  const latestRecords = new Map(records.map((record) => [record.lectureId, record]));
  const savedProgress: SavedProgress = new Map();

  for (const [lectureId, latestRecord] of latestRecords) {
    if (getStorageUserId() !== userId) break;
    const lectureRecords = records.filter((record) => record.lectureId === lectureId);
    try {
      savedProgress.set(lectureId, await sendRecords(latestRecord, lectureRecords));
    } catch (error) {
      if (!isRefusal(error)) break;
    }
    await Promise.all(lectureRecords.map((record) => progressRecords.remove(userId, record.id)));
  }
  return savedProgress;
}

const runSerially = createSerialQueue();

/** Sends the signed-in user's queue, after any earlier send, so positions arrive in order. */
export function flushProgressQueue(): Promise<SavedProgress> {
  return runSerially(sendAllRecords);
}

/** Sends the queue and refreshes the screens that show progress. */
export async function sendQueuedProgress(): Promise<void> {
  const savedProgress = await flushProgressQueue();
  if (savedProgress.size > 0) void invalidateOwnCourses();
}
