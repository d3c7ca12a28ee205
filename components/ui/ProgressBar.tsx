import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '@/hooks/app/useTheme';
import { type ColorToken, gradients } from '@/lib/theme/tokens';

interface ProgressBarProps {
  percentage: number;
  /** A solid fill instead of the violet gradient. */
  color?: ColorToken;
  trackClassName?: string;
}

/** Decorative: the text beside it states the value. It fills from the start edge. */
export function ProgressBar({
  percentage,
  color,
  trackClassName = 'bg-track',
}: ProgressBarProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden className={`h-1.5 flex-row overflow-hidden rounded-full ${trackClassName}`}>
      <LinearGradient
        colors={color ? [colors[color], colors[color]] : gradients.progress}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={{ width: `${Math.min(100, Math.max(0, percentage))}%`, borderRadius: 3 }}
      />
    </View>
  );
}
