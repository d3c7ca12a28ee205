import { useEffect, useMemo } from 'react';

/** The players that are not released, oldest first. */
export const activePlayers = new Set();

/** Stands in for expo-video's native player. Tests drive it with `emit`. */
export class FakeVideoPlayer {
  status = 'idle';
  playing = false;
  currentTime = 0;
  duration = 0;
  playbackRate = 1;
  muted = false;
  listeners = new Set();

  constructor(source) {
    this.source = source;
  }

  addListener(eventName, callback) {
    const listener = { eventName, callback };
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emit(eventName, payload?) {
    for (const listener of this.listeners) {
      if (listener.eventName === eventName) listener.callback(payload);
    }
  }

  setStatus(status) {
    this.status = status;
    this.emit('statusChange', { status });
  }

  setPlaying(isPlaying) {
    // The native player throws too.
    if (this.isReleased) throw new Error('The player is released');
    if (this.playing === isPlaying) return;
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  async replaceAsync(source) {
    this.source = source;
    this.currentTime = 0;
    this.setStatus(source ? 'loading' : 'idle');
  }

  release() {
    this.isReleased = true;
    activePlayers.delete(this);
  }
}

export function useVideoPlayer(source, setup?) {
  const sourceKey = JSON.stringify(source);
  const player = useMemo(() => {
    const newPlayer = new FakeVideoPlayer(source);
    setup?.(newPlayer);
    return newPlayer;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- only the source recreates a player
  }, [sourceKey]);
  useEffect(() => {
    activePlayers.add(player);
    return () => player.release();
  }, [player]);
  return player;
}

export const VideoView = jest.fn(() => null);
