import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useColors, useThemeName } from '@/hooks/app/useTheme';
import { getDeviceServices } from '@/lib/device/services';
import { settingsStore } from '@/lib/settings';

/** Themes what the app does not draw: the status bar, system dialogs and the navigators' views. */
export function NativeTheme({ children }: { children: ReactNode }): ReactNode {
  const theme = useStore(settingsStore, (settings) => settings.theme);
  const dark = useThemeName() === 'night';
  const background = useColors().backgroundStart;
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } }),
    [dark, background],
  );
  useEffect(() => getDeviceServices().setNativeTheme(theme), [theme]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
