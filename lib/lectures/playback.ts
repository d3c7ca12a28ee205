import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';
import { AppState, type AppStateStatus } from 'react-native';
import { createStore } from 'zustand';
import { api, resolveApiUrl } from '../api/client';
import { ApiError } from '../api/errors';
import { subscribeToResume } from '../connectivity';
import { getDeniedAccess } from '../courses/access';
import { invalidateOwnCourses } from '../courses/queries';
import { settingsStore } from '../settings';
import { canRetryLoad, INITIAL_STATE, PLAYBACK_RATES, type PlaybackState } from './playback-state';
import { loadSavedPosition } from './positions';
import { ProgressRecorder } from './progress-recorder';
import { TIME_UPDATE_INTERVAL_SEC } from './watched-ranges';

const RETRY_DELAYS_MS = [0, 1000, 3000];
/** iOS can wait for a failed segment without ever reporting an error. */
const STALL_TIMEOUT_MS = 30_000;
/** A lecture that was left this close to its end starts again. */
const END_MARGIN_SEC = 2;

/**
 * Plays one lecture on `player`. The player's errors carry no status, so every failure is handled
 * by requesting the stream again: a 403 means lost access, and a new URL resumes in place.
 */
export class LecturePlayback {
  readonly store = createStore<PlaybackState>()(() => INITIAL_STATE);
  private recorder?: ProgressRecorder;
  private loadController?: AbortController;
  private timer?: ReturnType<typeof setTimeout>;
  private isFocused = false;
  private isFullscreen = false;
  private failureCount = 0;

  constructor(
    readonly player: VideoPlayer,
    private readonly userId: string,
    private readonly lectureId: string,
  ) {}

  /** Starts listening. The returned function never touches the player, which may be released. */
  connect(): () => void {
    const { player } = this;
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    player.preservesPitch = true;
    player.keepScreenOnWhilePlaying = true;
    const subscriptions = [
      player.addListener('statusChange', ({ status }) => this.handleStatus(status)),
      player.addListener('playingChange', ({ isPlaying }) => this.handlePlaying(isPlaying)),
      player.addListener('timeUpdate', ({ currentTime }) => this.handleTime(currentTime)),
      player.addListener('playbackRateChange', ({ playbackRate }) => this.handleRate(playbackRate)),
      player.addListener('playToEnd', () => this.handleEnd()),
      AppState.addEventListener('change', (appState) => this.handleAppState(appState)),
    ];
    const unsubscribeFromResume = subscribeToResume(() => {
      if (this.isFocused && canRetryLoad(this.state)) this.retry();
    });
    return () => {
      for (const subscription of subscriptions) subscription.remove();
      unsubscribeFromResume();
      this.cancelLoad();
      void this.recorder?.saveAndRefresh();
    };
  }

  /** Nothing loads or plays behind another screen. A lock is checked again on return. */
  setFocused(isFocused: boolean): void {
    this.isFocused = isFocused;
    const isReady = this.state.phase === 'ready';
    if (isFocused) {
      if (!isReady) this.retry();
      return;
    }
    this.cancelLoad();
    if (this.recorder) this.pause();
    void this.recorder?.saveAndRefresh();
  }

  setFullscreen(isFullscreen: boolean): void {
    this.isFullscreen = isFullscreen;
  }

  retry(): void {
    this.failureCount = 0;
    void this.load();
  }

  play(): void {
    if (this.state.hasEnded) this.seekTo(0);
    this.store.setState({ isPaused: false });
    // Setting the rate starts playback on iOS, so it is set only here.
    this.player.playbackRate = settingsStore.getState().playbackRate;
    this.player.play();
  }

  pause(): void {
    this.store.setState({ isPaused: true });
    this.player.pause();
    void this.recorder?.save();
  }

  seekTo(targetSec: number): void {
    const positionSec = Math.min(Math.max(targetSec, 0), this.state.durationSec);
    this.recorder?.seekTo(positionSec);
    this.store.setState({ positionSec, hasEnded: false });
    this.player.currentTime = positionSec;
  }

  seekBy(offsetSec: number): void {
    this.seekTo(this.state.positionSec + offsetSec);
  }

  setRate(playbackRate: number): void {
    settingsStore.setState({ playbackRate });
    if (this.state.phase === 'ready' && !this.state.isPaused) this.play();
  }

  private get state(): PlaybackState {
    return this.store.getState();
  }

  private cancelLoad(): void {
    clearTimeout(this.timer);
    this.loadController?.abort();
  }

  private async load(): Promise<void> {
    this.cancelLoad();
    this.loadController = new AbortController();
    const { signal } = this.loadController;
    this.store.setState({ phase: 'requesting', error: null });
    try {
      const [stream, savedPositionSec] = await Promise.all([
        api.get('/lectures/{id}/stream', { path: { id: this.lectureId }, signal }),
        this.recorder ? null : loadSavedPosition(this.userId, this.lectureId),
      ]);
      if (signal.aborted) return;
      if (savedPositionSec !== null) this.startRecording(savedPositionSec, stream.durationSec);
      this.store.setState({ phase: 'loading', posterUrl: resolveApiUrl(stream.posterUrl) });
      this.startStallTimer();
      await this.player.replaceAsync({ uri: resolveApiUrl(stream.url), contentType: 'hls' });
      if (!signal.aborted) this.player.currentTime = this.state.positionSec;
    } catch (error) {
      if (!signal.aborted) this.handleFailure(error);
    }
  }

  private startRecording(savedPositionSec: number, durationSec: number): void {
    const positionSec = savedPositionSec < durationSec - END_MARGIN_SEC ? savedPositionSec : 0;
    this.recorder = new ProgressRecorder(this.userId, this.lectureId, positionSec);
    this.store.setState({ positionSec, durationSec });
  }

  private startStallTimer(): void {
    clearTimeout(this.timer);
    const error = new ApiError(0, 'network_error', `No video arrived in ${STALL_TIMEOUT_MS} ms`);
    this.timer = setTimeout(() => this.handleFailure(error), STALL_TIMEOUT_MS);
  }

  private handleFailure(error: unknown): void {
    this.cancelLoad();
    this.store.setState({ phase: 'requesting', error });
    void this.recorder?.save();
    if (this.recorder) this.player.pause();
    if (getDeniedAccess(error)) void invalidateOwnCourses();

    const delayMs = RETRY_DELAYS_MS[this.failureCount++];
    if (delayMs === undefined || !this.isFocused || !canRetryLoad(this.state)) {
      this.store.setState({ phase: 'failed' });
    } else if (delayMs === 0) {
      // Android suspends timers in full screen, so the first retry uses none.
      void this.load();
    } else {
      this.timer = setTimeout(() => void this.load(), delayMs);
    }
  }

  private handleStatus(status: VideoPlayerStatus): void {
    const { phase, isPaused } = this.state;
    if (phase === 'requesting' || phase === 'failed') return;
    if (status === 'error') {
      this.handleFailure(new Error(`Playback failed for lectureId=${this.lectureId}`));
    } else if (status === 'readyToPlay') {
      clearTimeout(this.timer);
      this.store.setState({ phase: 'ready', isBuffering: false });
      if (phase !== 'loading') return;
      if (isPaused) this.player.pause();
      else this.play();
    } else if (phase === 'ready') {
      this.store.setState({ isBuffering: status === 'loading' });
      if (status === 'loading') this.startStallTimer();
      else clearTimeout(this.timer);
    }
  }

  /** Follows the system: the full-screen controls, a phone call, or leaving the app. */
  private handlePlaying(isPlaying: boolean): void {
    const { phase, isBuffering } = this.state;
    // Buffering also reports `isPlaying: false`, but is not a pause.
    if (phase !== 'ready' || (isBuffering && !isPlaying)) return;
    this.store.setState(isPlaying ? { isPaused: false, hasEnded: false } : { isPaused: true });
    if (!isPlaying) void this.recorder?.save();
  }

  private handleTime(positionSec: number): void {
    const { phase, isPaused, isBuffering, hasEnded } = this.state;
    if (phase !== 'ready' || hasEnded || positionSec === this.state.positionSec) return;
    this.store.setState({ positionSec });
    if (isPaused) this.recorder?.seekTo(positionSec);
    else this.recorder?.playTo(positionSec);
    if (!isPaused && !isBuffering) this.failureCount = 0;
  }

  /** Remembers a speed that was chosen in the system's full-screen controls. */
  private handleRate(playbackRate: number): void {
    if (this.state.phase === 'ready' && PLAYBACK_RATES.includes(playbackRate)) {
      settingsStore.setState({ playbackRate });
    }
  }

  /**
   * Keeps a lecture that is still loading from starting in the background. Android's full screen
   * is an activity of its own, so the app counts as in the background during it.
   */
  private handleAppState(appState: AppStateStatus): void {
    if (appState === 'background' && !this.isFullscreen) this.pause();
  }

  private handleEnd(): void {
    const { phase, durationSec } = this.state;
    if (phase !== 'ready') return;
    this.recorder?.playTo(durationSec);
    this.store.setState({ positionSec: durationSec, hasEnded: true });
    this.pause();
  }
}
