import { useEvent } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect } from 'react';
import { resolveApiUrl } from '@/lib/api/client';

/** A preloaded clip that is never watched costs only this much data. */
const FORWARD_BUFFER_SEC = 8;
const TIME_UPDATE_INTERVAL_SEC = 0.25;

interface ReelPlayback {
  url: string;
  shouldPlay: boolean;
  isMuted: boolean;
}

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.bufferOptions = { preferredForwardBufferDuration: FORWARD_BUFFER_SEC };
}

function applyPlayback(player: VideoPlayer, shouldPlay: boolean, isMuted: boolean): void {
  player.muted = isMuted;
  player.timeUpdateEventInterval = shouldPlay ? TIME_UPDATE_INTERVAL_SEC : 0;
  if (shouldPlay) player.play();
  else player.pause();
}

/** A looping player that lives as long as the calling component. */
export function useReelPlayer({ url, shouldPlay, isMuted }: ReelPlayback): {
  player: VideoPlayer;
  status: VideoPlayerStatus;
} {
  const player = useVideoPlayer({ uri: resolveApiUrl(url), contentType: 'hls' }, configurePlayer);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const isReady = status === 'readyToPlay';
  useEffect(() => {
    if (isReady || !shouldPlay) applyPlayback(player, shouldPlay, isMuted);
  }, [player, isReady, shouldPlay, isMuted]);
  return { player, status };
}
