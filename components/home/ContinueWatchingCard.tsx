import { useLingui } from '@lingui/react/macro';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useResumableLecture } from '@/hooks/courses/useOwnCourses';
import { joinDetails } from '@/lib/format/bidi';
import { formatDuration } from '@/lib/format/dates';
import { gradients } from '@/lib/theme/tokens';

export function ContinueWatchingCard(): ReactNode {
  const { t, i18n } = useLingui();
  const lecture = useResumableLecture();
  if (!lecture) return null;

  const duration = formatDuration(i18n, lecture.durationSec - lecture.positionSec);
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/lectures/${lecture.id}`)}
      className="gap-2.5 overflow-hidden rounded-card p-4 pt-3 active:opacity-80"
    >
      <LinearGradient
        colors={gradients.hero}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="caption" color="onPrimary">
            {t`Continue watching`}
          </AppText>
          <AppText variant="heading" color="onPrimary" numberOfLines={2}>
            {lecture.title}
          </AppText>
          <AppText variant="caption" color="onPrimary" numberOfLines={1}>
            {joinDetails(i18n, [lecture.subject, t`${duration} left`])}
          </AppText>
        </View>
        <View className="h-[52px] w-[52px] items-center justify-center rounded-full bg-onPrimary">
          <Icon name="play" size={24} color="primary" />
        </View>
      </View>
      <ProgressBar
        percentage={(100 * lecture.positionSec) / lecture.durationSec}
        color="onPrimary"
        trackClassName="bg-white/25"
      />
    </Pressable>
  );
}
