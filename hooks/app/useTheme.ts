import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { settingsStore } from '@/lib/settings';
import { type Palette, palettes } from '@/lib/theme/tokens';

export function useThemeName(): keyof typeof palettes {
  const theme = useStore(settingsStore, (settings) => settings.theme);
  const systemScheme = useColorScheme();
  if (theme !== 'system') return theme;
  return systemScheme === 'dark' ? 'night' : 'day';
}

/** The active theme's colors, for props that take no class name. */
export function useColors(): Palette {
  return palettes[useThemeName()];
}
