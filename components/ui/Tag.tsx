import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '@/hooks/app/useTheme';
import { type Tone, toneColors } from '@/lib/theme/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  numberOfLines?: number;
}

export function Tag({ label, tone = 'accent', icon, numberOfLines = 1 }: TagProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      className="shrink flex-row items-center gap-1 rounded-2xl px-2.5 py-0.5"
      style={{ backgroundColor: colors[background] }}
    >
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText
        variant="small"
        weight="semibold"
        color={foreground}
        numberOfLines={numberOfLines}
        className="shrink"
      >
        {label}
      </AppText>
    </View>
  );
}
