import { LocaleProvider, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { NotificationHost } from '@/components/notifications/NotificationHost';
import { BackgroundSync } from '@/components/root/BackgroundSync';
import { TeacherGuard } from '@/components/root/TeacherGuard';
import { ToastHost } from '@/components/root/ToastHost';
import { useDirection } from '@/hooks/app/useDirection';
import { useColors, useThemeName } from '@/hooks/app/useTheme';

export { CrashScreen as ErrorBoundary } from '@/components/root/CrashScreen';

// A screen opened by a link has the tabs behind it, so its back button works.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  const colors = useColors();
  const themeName = useThemeName();
  const direction = useDirection();
  return (
    <LocaleProvider direction={direction}>
      <StatusBar style={themeName === 'night' ? 'light' : 'dark'} />
      <Stack
        screenOptions={{
          headerShown: false,
          // The iOS manifest also allows landscape, for full-screen video only.
          orientation: 'portrait_up',
          contentStyle: { backgroundColor: colors.backgroundStart },
        }}
        screenLayout={({ route, children }) =>
          route.name.startsWith('teacher/') ? <TeacherGuard>{children}</TeacherGuard> : children
        }
      />
      <BackgroundSync />
      <NotificationHost />
      <ToastHost />
    </LocaleProvider>
  );
}
