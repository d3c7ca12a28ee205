import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface NumberCircleProps {
  /** A position, or an option's letter. */
  value: number | string;
  isFilled?: boolean;
}

export function NumberCircle({ value, isFilled = false }: NumberCircleProps): ReactNode {
  return (
    <View
      className={`h-8 min-w-8 items-center justify-center rounded-full px-1 ${isFilled ? 'bg-primary' : 'bg-accentSurface'}`}
    >
      <AppText
        variant="caption"
        weight="bold"
        color={isFilled ? 'onPrimary' : 'accent'}
        maxFontSizeMultiplier={1.3}
      >
        {value}
      </AppText>
    </View>
  );
}
