import { VideoView } from 'expo-video';
import { memo, type ReactNode, type Ref, useRef } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { LecturePlayback } from '@/lib/lectures/playback';
import { PlayerControls } from './PlayerControls';
import { PlayerStatus } from './PlayerStatus';

interface VideoSurfaceProps {
  playback: LecturePlayback;
  ref: Ref<VideoView>;
}

// In full screen the system shows its own controls, whatever `nativeControls` says.
const VideoSurface = memo(function VideoSurface({ playback, ref }: VideoSurfaceProps): ReactNode {
  return (
    <VideoView
      ref={ref}
      player={playback.player}
      nativeControls={false}
      contentFit="contain"
      allowsVideoFrameAnalysis={false}
      fullscreenOptions={{ enable: true, orientation: 'landscape' }}
      onFullscreenEnter={() => playback.setFullscreen(true)}
      onFullscreenExit={() => playback.setFullscreen(false)}
      style={{ width: '100%', height: '100%' }}
    />
  );
});

interface VideoPaneProps {
  playback: LecturePlayback;
  onPlayNext?(): void;
}

export function VideoPane({ playback, onPlayNext }: VideoPaneProps): ReactNode {
  const videoView = useRef<VideoView>(null);
  const isReady = useStore(playback.store, (state) => state.phase === 'ready');
  return (
    <View className="aspect-video w-full overflow-hidden bg-black">
      <VideoSurface ref={videoView} playback={playback} />
      {isReady ? (
        <PlayerControls
          playback={playback}
          onEnterFullscreen={() => void videoView.current?.enterFullscreen()}
          onPlayNext={onPlayNext}
        />
      ) : (
        <PlayerStatus playback={playback} />
      )}
    </View>
  );
}
