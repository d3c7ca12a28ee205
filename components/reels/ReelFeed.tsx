import { useLingui } from '@lingui/react/macro';
import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { getBlockingError, QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useReelFeed } from '@/hooks/reels/useReels';
import { goBack } from '@/lib/navigation';
import { videoShade } from '@/lib/theme/tokens';
import { ReelPager } from './ReelPager';

interface ReelFeedProps {
  /** Shows one teacher's reels on a screen with a back button, instead of the tab's feed. */
  teacherId?: string;
  emptyState: ReactNode;
}

export function ReelFeed({ teacherId, emptyState }: ReelFeedProps): ReactNode {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [isMuted, setIsMuted] = useState(false);
  const query = useReelFeed(teacherId);
  const reels = query.data?.pages.flatMap((page) => page.items) ?? [];
  const isTab = teacherId === undefined;
  const offlineMessage = t`Reels need a connection to play.`;

  if (reels.length === 0 || getBlockingError(query)) {
    return (
      <Screen
        isTab={isTab}
        offlineMessage={offlineMessage}
        header={<ScreenHeader title={t`Reels`} navigation={isTab ? 'none' : 'back'} />}
      >
        <QueryView
          query={query}
          skeleton={<SkeletonBlock className="aspect-[9/16] w-full rounded-card" />}
        >
          {() => emptyState}
        </QueryView>
      </Screen>
    );
  }

  return (
    <View className="flex-1 bg-black" style={{ paddingBottom: isTab ? 0 : insets.bottom }}>
      {isFocused && <StatusBar style="light" />}
      <ReelPager query={query} reels={reels} isMuted={isMuted} />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 top-0 gap-2 px-4 pb-8"
        style={{ paddingTop: insets.top + 12 }}
      >
        <LinearGradient
          colors={videoShade}
          start={{ x: 0, y: 1 }}
          end={{ x: 0, y: 0 }}
          pointerEvents="none"
          style={StyleSheet.absoluteFill}
        />
        <View className="flex-row items-center gap-2">
          {!isTab && (
            <IconButton
              icon="arrow-back"
              label={t`Back`}
              variant="plain"
              color="onPrimary"
              onPress={goBack}
            />
          )}
          <AppText role="heading" variant="title" color="onPrimary" className="flex-1">
            {t`Reels`}
          </AppText>
          <IconButton
            icon={isMuted ? 'volume-mute' : 'volume-high'}
            label={isMuted ? t`Turn sound on` : t`Turn sound off`}
            variant="plain"
            color="onPrimary"
            onPress={() => setIsMuted(!isMuted)}
          />
        </View>
        {!isOnline && (
          <View className="rounded-xl bg-surfaceRaised">
            <Notice tone="warning" icon="cloud-offline-outline" message={offlineMessage} />
          </View>
        )}
      </View>
    </View>
  );
}
