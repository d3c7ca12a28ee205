import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '@/hooks/app/useTheme';
import { formatPercentage } from '@/lib/format/numbers';
import { getScoreTone, toneColors } from '@/lib/theme/tones';
import { AppText } from './AppText';

/** A percentage in its score color. Null, for no attempts, shows a dash. */
export function ScoreTag({ percentage }: { percentage: number | null }): ReactNode {
  const colors = useColors();
  const { foreground, background } = toneColors[getScoreTone(percentage)];
  return (
    <View
      className="min-w-[52px] items-center rounded-xl px-2 py-0.5"
      style={{ backgroundColor: colors[background] }}
    >
      <AppText weight="bold" color={foreground}>
        {formatPercentage(percentage)}
      </AppText>
    </View>
  );
}
