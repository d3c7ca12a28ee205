import { isRefusal } from '../api/errors';

export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 1.75, 2];

export interface PlaybackState {
  /** `requesting` waits for a stream URL, and `loading` for the player to open it. */
  phase: 'requesting' | 'loading' | 'ready' | 'failed';
  /** Why the last load failed. Null once a new load has started. */
  error: unknown;
  /** What the user chose. It outlasts buffering and recovery. */
  isPaused: boolean;
  isBuffering: boolean;
  hasEnded: boolean;
  positionSec: number;
  durationSec: number;
  posterUrl: string | null;
}

export const INITIAL_STATE: PlaybackState = {
  phase: 'requesting',
  error: null,
  isPaused: false,
  isBuffering: false,
  hasEnded: false,
  positionSec: 0,
  durationSec: 0,
  posterUrl: null,
};

/** True after a failure that is not the server refusing the lecture. */
export function canRetryLoad({ error }: PlaybackState): boolean {
  return error !== null && !isRefusal(error);
}
