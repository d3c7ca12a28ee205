import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LecturePlayer } from '@/components/player/LecturePlayer';
import { useStorageUserId } from '@/hooks/app/useUser';

export default function LectureScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const userId = useStorageUserId();
  return (
    <>
      {/* From iOS 26, a swipe anywhere goes back, which would compete with the seek bar. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      {/* Another lecture or user gets a new player, so no buffered video carries over. */}
      <LecturePlayer key={`${userId}:${id}`} lectureId={id} />
    </>
  );
}
