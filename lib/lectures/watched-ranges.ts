export type WatchedRange = [startSec: number, endSec: number];

export const TIME_UPDATE_INTERVAL_SEC = 0.5;

/** At 2× the position advances 1 s between time updates, so a longer step is a seek. */
const MAX_PLAYED_STEP_SEC = 3;

/** Sorts `ranges` and joins those that touch or overlap. */
export function mergeRanges(ranges: WatchedRange[]): WatchedRange[] {
  const mergedRanges: WatchedRange[] = [];
  for (const [startSec, endSec] of [...ranges].sort((first, second) => first[0] - second[0])) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && startSec <= lastRange[1]) lastRange[1] = Math.max(lastRange[1], endSec);
    else mergedRanges.push([startSec, endSec]);
  }
  return mergedRanges;
}

/** Collects the stretches of a video that were played, from the player's time updates. */
export class WatchedRangeTracker {
  private ranges: WatchedRange[] = [];

  constructor(public positionSec: number) {}

  /** Takes a time update during playback. The system's full-screen controls seek unannounced. */
  playTo(positionSec: number): void {
    const stepSec = positionSec - this.positionSec;
    if (stepSec > 0 && stepSec <= MAX_PLAYED_STEP_SEC) {
      this.ranges = mergeRanges([...this.ranges, [this.positionSec, positionSec]]);
    }
    this.positionSec = positionSec;
  }

  seekTo(positionSec: number): void {
    this.positionSec = positionSec;
  }

  /** Returns the ranges played since the previous call. */
  takeRanges(): WatchedRange[] {
    return this.ranges.splice(0);
  }
}
