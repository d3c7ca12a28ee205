import { invalidateOwnCourses } from '../courses/queries';
import { GUEST_USER_ID } from '../storage/collection';
import { saveGuestPosition } from './positions';
import { enqueueProgress, flushProgressQueue } from './progress-queue';
import { WatchedRangeTracker } from './watched-ranges';

const SAVE_INTERVAL_MS = 10_000;

/** Records one sitting of a lecture: on the phone for a guest, otherwise through the queue. */
export class ProgressRecorder {
  private readonly tracker: WatchedRangeTracker;
  private savedPositionSec: number;
  private savedAtMs = performance.now();
  private isCompleted = false;

  constructor(
    private readonly userId: string,
    private readonly lectureId: string,
    startPositionSec: number,
  ) {
    this.tracker = new WatchedRangeTracker(startPositionSec);
    this.savedPositionSec = startPositionSec;
  }

  /** Time updates drive the periodic save, because Android suspends timers in full screen. */
  playTo(positionSec: number): void {
    this.tracker.playTo(positionSec);
    if (performance.now() - this.savedAtMs >= SAVE_INTERVAL_MS) void this.save();
  }

  seekTo(positionSec: number): void {
    this.tracker.seekTo(positionSec);
  }

  async save(): Promise<void> {
    const { userId, lectureId } = this;
    const { positionSec } = this.tracker;
    const watchedRanges = this.tracker.takeRanges();
    // Repeating an old position would overwrite a newer one from another device.
    if (positionSec === this.savedPositionSec && watchedRanges.length === 0) return;
    this.savedPositionSec = positionSec;
    this.savedAtMs = performance.now();
    if (userId === GUEST_USER_ID) return saveGuestPosition(lectureId, positionSec);

    await enqueueProgress(userId, { lectureId, positionSec, watchedRanges });
    const savedProgress = await flushProgressQueue();
    if (!this.isCompleted && savedProgress.get(lectureId)?.completed) {
      this.isCompleted = true;
      void invalidateOwnCourses();
    }
  }

  /** Saves, then refreshes the screens that the user returns to. */
  async saveAndRefresh(): Promise<void> {
    await this.save();
    if (this.userId === GUEST_USER_ID) return;
    // A save that started earlier may still be on its way.
    await flushProgressQueue();
    void invalidateOwnCourses();
  }
}
