import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { DirectionView } from '@/components/ui/DirectionView';
import { IconButton } from '@/components/ui/IconButton';
import { useControlsVisibility } from '@/hooks/lectures/useControlsVisibility';
import type { LecturePlayback } from '@/lib/lectures/playback';
import { PlayButton } from './PlayButton';
import { SeekBar, SKIP_SEC } from './SeekBar';

const OVERLAY_BUTTON_PROPS = { variant: 'plain', color: 'onPrimary' } as const;

interface PlayerControlsProps {
  playback: LecturePlayback;
  onEnterFullscreen(): void;
  /** Absent for the last lecture. */
  onPlayNext?(): void;
}

export function PlayerControls({
  playback,
  onEnterFullscreen,
  onPlayNext,
}: PlayerControlsProps): ReactNode {
  const { t } = useLingui();
  const isPaused = useStore(playback.store, (state) => state.isPaused);
  const isBuffering = useStore(playback.store, (state) => state.isBuffering && !state.isPaused);
  const hasEnded = useStore(playback.store, (state) => state.hasEnded);
  const [isDragging, setIsDragging] = useState(false);
  const { isVisible, showControls, hideControls } = useControlsVisibility(
    isPaused || isBuffering || isDragging,
  );

  function togglePlayback(): void {
    if (isPaused) playback.play();
    else playback.pause();
    showControls();
  }

  function skip(offsetSec: number): void {
    playback.seekBy(offsetSec);
    showControls();
  }

  function handleDragChange(hasDragStarted: boolean): void {
    setIsDragging(hasDragStarted);
    showControls();
  }

  if (!isVisible) {
    return (
      <Pressable
        role="button"
        aria-label={t`Show controls`}
        onPress={showControls}
        className="absolute inset-0"
      />
    );
  }

  return (
    <DirectionView direction="ltr" className="absolute inset-0 items-center justify-center">
      <Pressable aria-hidden onPress={hideControls} className="absolute inset-0 bg-black/55" />
      {hasEnded ? (
        <View className="flex-row items-center gap-4">
          <PlayButton action="replay" isBuffering={false} onPress={togglePlayback} />
          {onPlayNext && (
            <Button label={t`Play next`} icon="play-skip-forward" onPress={onPlayNext} />
          )}
        </View>
      ) : (
        <View className="flex-row items-center gap-8">
          <IconButton
            {...OVERLAY_BUTTON_PROPS}
            icon="play-back"
            label={t`Back 10 seconds`}
            onPress={() => skip(-SKIP_SEC)}
          />
          <PlayButton
            action={isPaused ? 'play' : 'pause'}
            isBuffering={isBuffering}
            onPress={togglePlayback}
          />
          <IconButton
            {...OVERLAY_BUTTON_PROPS}
            icon="play-forward"
            label={t`Forward 10 seconds`}
            onPress={() => skip(SKIP_SEC)}
          />
        </View>
      )}
      <View className="absolute inset-x-0 bottom-0 flex-row items-center px-2">
        <SeekBar playback={playback} onDragChange={handleDragChange} />
        <IconButton
          {...OVERLAY_BUTTON_PROPS}
          icon="expand"
          label={t`Full screen`}
          onPress={onEnterFullscreen}
        />
      </View>
    </DirectionView>
  );
}
