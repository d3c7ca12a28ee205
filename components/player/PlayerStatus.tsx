import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useColors } from '@/hooks/app/useTheme';
import { describeError } from '@/lib/api/error-messages';
import { getErrorCode } from '@/lib/api/errors';
import type { LecturePlayback } from '@/lib/lectures/playback';
import { gradients } from '@/lib/theme/tokens';

/** Covers the video while it loads or recovers, and says why when it cannot. */
export function PlayerStatus({ playback }: { playback: LecturePlayback }): ReactNode {
  const { t, i18n } = useLingui();
  const colors = useColors();
  const { phase, error, posterUrl } = useStore(playback.store);
  return (
    <View className="absolute inset-0 items-center justify-center gap-3 px-6">
      <LinearGradient
        colors={gradients.player}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {phase === 'failed' ? (
        <>
          <AppText role="alert" color="onPrimary" isCentered maxFontSizeMultiplier={1.3}>
            {getErrorCode(error) ? describeError(i18n, error) : t`We couldn't play this video.`}
          </AppText>
          <Button label={t`Try again`} icon="refresh" onPress={() => playback.retry()} />
        </>
      ) : (
        <>
          <Image
            source={posterUrl}
            contentFit="contain"
            cachePolicy="memory"
            style={[StyleSheet.absoluteFill, { opacity: 0.35 }]}
          />
          <ActivityIndicator size="large" color={colors.onPrimary} aria-label={t`Loading`} />
        </>
      )}
    </View>
  );
}
