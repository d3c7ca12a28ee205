import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '@/hooks/app/useTheme';
import { type Tone, toneColors } from '@/lib/theme/tones';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  /** `primary` is the filled violet circle. */
  tone?: Tone | 'primary';
  size?: number;
}

export function IconCircle({ icon, tone = 'accent', size = 44 }: IconCircleProps): ReactNode {
  const colors = useColors();
  const { foreground, background } =
    tone === 'primary'
      ? ({ foreground: 'onPrimary', background: 'primary' } as const)
      : toneColors[tone];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[background] }}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={foreground} />
    </View>
  );
}
