import { useIsFocused } from 'expo-router';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useMemo } from 'react';
import { useStorageUserId } from '@/hooks/app/useUser';
import { LecturePlayback } from '@/lib/lectures/playback';

/** Plays the lecture while the screen has the focus. Read its state with `playback.store`. */
export function useLecturePlayback(lectureId: string): LecturePlayback {
  const userId = useStorageUserId();
  const isFocused = useIsFocused();
  const player = useVideoPlayer(null);
  const playback = useMemo(
    () => new LecturePlayback(player, userId, lectureId),
    [player, userId, lectureId],
  );
  useEffect(() => playback.connect(), [playback]);
  useEffect(() => playback.setFocused(isFocused), [playback, isFocused]);
  return playback;
}
