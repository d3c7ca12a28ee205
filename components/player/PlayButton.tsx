import { useLingui } from '@lingui/react/macro';
import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useColors } from '@/hooks/app/useTheme';

const ICONS = { play: 'play', pause: 'pause', replay: 'refresh' } as const;

interface PlayButtonProps {
  action: keyof typeof ICONS;
  isBuffering: boolean;
  onPress(): void;
}

export function PlayButton({ action, isBuffering, onPress }: PlayButtonProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const labels = { play: t`Play`, pause: t`Pause`, replay: t`Watch again` };
  return (
    <Pressable
      role="button"
      aria-label={labels[action]}
      aria-busy={isBuffering}
      onPress={() => onPress()}
      className="h-[60px] w-[60px] overflow-hidden rounded-full active:opacity-70"
    >
      <BlurView tint="dark" intensity={30} style={StyleSheet.absoluteFill} />
      <View className="flex-1 items-center justify-center bg-white/20">
        {isBuffering ? (
          <ActivityIndicator color={colors.onPrimary} />
        ) : (
          <Icon name={ICONS[action]} size={28} color="onPrimary" />
        )}
      </View>
    </Pressable>
  );
}
