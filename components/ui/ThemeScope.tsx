import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDirection } from '@/hooks/app/useDirection';
import { useThemeName } from '@/hooks/app/useTheme';
import { palettes } from '@/lib/theme/tokens';
import { DirectionView } from './DirectionView';

const themeVariables = { day: vars(palettes.day), night: vars(palettes.night) };

/** Applies the theme's tokens and the layout direction. A Modal needs its own scope. */
export function ThemeScope({ children }: { children: ReactNode }): ReactNode {
  const themeName = useThemeName();
  const direction = useDirection();
  return (
    <View className="flex-1" style={themeVariables[themeName]}>
      <DirectionView direction={direction} className="flex-1">
        {children}
      </DirectionView>
    </View>
  );
}
