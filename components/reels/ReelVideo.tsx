import { useLingui } from '@lingui/react/macro';
import { useEvent } from 'expo';
import { type VideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DirectionView } from '@/components/ui/DirectionView';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useIsScreenActive } from '@/hooks/app/useIsScreenActive';
import { useReelPlayer } from '@/hooks/reels/useReelPlayer';

interface ReelVideoProps {
  url: string;
  /** False for the clip that is being preloaded. */
  isVisible: boolean;
  isMuted: boolean;
  onRetry(): void;
}

export function ReelVideo({ url, isVisible, isMuted, onRetry }: ReelVideoProps): ReactNode {
  const { t } = useLingui();
  const [isPaused, setIsPaused] = useState(false);
  if (isPaused && !isVisible) setIsPaused(false);
  const shouldPlay = useIsScreenActive() && isVisible && !isPaused;
  const { player, status } = useReelPlayer({ url, shouldPlay, isMuted });

  if (status === 'error') {
    return (
      <View className="absolute inset-0 items-center justify-center gap-3 bg-black/70 px-8">
        <Icon name="cloud-offline-outline" size={44} color="onPrimary" />
        <AppText color="onPrimary" isCentered>
          {t`This reel couldn't be played. Check your internet and try again.`}
        </AppText>
        <Button label={t`Try again`} onPress={onRetry} />
      </View>
    );
  }

  return (
    <View className="absolute inset-0">
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="contain"
        // On Android, SurfaceViews that scroll past each other draw outside their bounds.
        surfaceType="textureView"
        style={{ width: '100%', height: '100%' }}
      />
      <Pressable
        role="button"
        aria-label={isPaused ? t`Play` : t`Pause`}
        onPress={() => setIsPaused(!isPaused)}
        className="absolute inset-0 items-center justify-center"
      >
        {isPaused && (
          <View className="h-20 w-20 items-center justify-center rounded-full bg-black/50">
            <Icon name="play" size={38} color="onPrimary" />
          </View>
        )}
        {!isPaused && status === 'loading' && <ActivityIndicator size="large" color="white" />}
      </Pressable>
      <ReelProgress player={player} />
    </View>
  );
}

function ReelProgress({ player }: { player: VideoPlayer }): ReactNode {
  const currentTime = useEvent(player, 'timeUpdate')?.currentTime ?? 0;
  const percentage = player.duration > 0 ? (100 * currentTime) / player.duration : 0;
  return (
    <DirectionView
      direction="ltr"
      className="pointer-events-none absolute inset-x-0 bottom-0 bg-black"
    >
      <ProgressBar percentage={percentage} color="onPrimary" trackClassName="bg-white/25" />
    </DirectionView>
  );
}
