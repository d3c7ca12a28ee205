import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { resolveApiUrl } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { videoShade } from '@/lib/theme/tokens';
import { ReelVideo } from './ReelVideo';

interface ReelPageProps {
  reel: Schemas['Reel'];
  height: number;
  /** `poster` has no player. */
  mode: 'visible' | 'preload' | 'poster';
  isMuted: boolean;
}

export function ReelPage({ reel, height, mode, isMuted }: ReelPageProps): ReactNode {
  const { t } = useLingui();
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const teacherName = reel.teacher.displayName ?? t`Teacher`;

  return (
    <View className="overflow-hidden" style={{ height }} aria-hidden={mode !== 'visible'}>
      <Image
        source={resolveApiUrl(reel.posterUrl)}
        blurRadius={24}
        style={StyleSheet.absoluteFill}
      />
      <Image
        source={resolveApiUrl(reel.posterUrl)}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
      {mode !== 'poster' && isOnline && (
        <ReelVideo
          key={retryCount}
          url={reel.url}
          isVisible={mode === 'visible'}
          isMuted={isMuted}
          onRetry={() => setRetryCount(retryCount + 1)}
        />
      )}
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 bottom-1.5 gap-1 px-4 pb-4 pt-16"
      >
        <LinearGradient colors={videoShade} pointerEvents="none" style={StyleSheet.absoluteFill} />
        <Pressable
          role="link"
          aria-label={teacherName}
          onPress={() => router.navigate(`/teachers/${reel.teacher.id}`)}
          className="min-h-11 max-w-full flex-row items-center gap-2 self-start active:opacity-70"
        >
          <IconCircle icon="person" tone="primary" size={36} />
          <AppText variant="label" color="onPrimary" numberOfLines={1} className="shrink">
            {teacherName}
          </AppText>
          <Icon name="chevron-forward" size={16} color="onPrimary" />
        </Pressable>
        {reel.caption ? <AppText color="onPrimary">{reel.caption}</AppText> : null}
      </View>
    </View>
  );
}
