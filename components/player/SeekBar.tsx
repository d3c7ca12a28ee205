import { useLingui } from '@lingui/react/macro';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { formatClock } from '@/lib/format/numbers';
import type { LecturePlayback } from '@/lib/lectures/playback';
import { gradients } from '@/lib/theme/tokens';

export const SKIP_SEC = 10;

interface SeekBarProps {
  playback: LecturePlayback;
  onDragChange(isDragging: boolean): void;
}

/** The elapsed time, the bar and the duration. Nothing else re-renders on a time update. */
export function SeekBar({ playback, onDragChange }: SeekBarProps): ReactNode {
  const { t } = useLingui();
  const playedSec = useStore(playback.store, (state) => Math.floor(state.positionSec));
  const durationSec = useStore(playback.store, (state) => state.durationSec);
  const [trackWidth, setTrackWidth] = useState(1);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const positionSec = Math.min(draggedSec ?? playedSec, durationSec);
  const elapsedTime = formatClock(positionSec);
  const totalTime = formatClock(durationSec);

  const convertToSeconds = (x: number): number => Math.max(0, (x / trackWidth) * durationSec);
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x }) => {
      setDraggedSec(convertToSeconds(x));
      onDragChange(true);
    })
    .onUpdate(({ x }) => setDraggedSec(convertToSeconds(x)))
    // A tap ends without activating the pan, so this handles both.
    .onFinalize(({ x }) => {
      playback.seekTo(convertToSeconds(x));
      setDraggedSec(null);
      onDragChange(false);
    });

  return (
    <>
      <Clock time={elapsedTime} />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          // On iOS, role="slider" does not let VoiceOver adjust the value.
          accessibilityRole="adjustable"
          aria-label={t`Playback position`}
          aria-valuemin={0}
          aria-valuemax={durationSec}
          aria-valuenow={Math.floor(positionSec)}
          aria-valuetext={t`${elapsedTime} of ${totalTime}`}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            playback.seekBy(nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC)
          }
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          className="mx-2 h-11 flex-1 justify-center"
        >
          <View className="h-1.5 flex-row items-center rounded-full bg-white/25">
            <LinearGradient
              colors={gradients.progress}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 0 }}
              style={{ width: `${(100 * positionSec) / durationSec}%`, height: 6, borderRadius: 3 }}
            />
            <View className="-mx-[7px] h-3.5 w-3.5 rounded-full bg-onPrimary" />
          </View>
        </View>
      </GestureDetector>
      <Clock time={totalTime} />
    </>
  );
}

function Clock({ time }: { time: string }): ReactNode {
  return (
    <AppText
      aria-hidden
      variant="small"
      color="onPrimary"
      isCentered
      maxFontSizeMultiplier={1.3}
      className="min-w-10"
    >
      {time}
    </AppText>
  );
}
