import { LocaleProvider, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { NotificationHost } from '@/components/notifications/NotificationHost';
import { BackgroundSync } from '@/components/root/BackgroundSync';
import { NativeTheme } from '@/components/root/NativeTheme';
import { TeacherGuard } from '@/components/root/TeacherGuard';
import { ToastHost } from '@/components/root/ToastHost';
import { useDirection } from '@/hooks/app/useDirection';

export { CrashScreen as ErrorBoundary } from '@/components/root/CrashScreen';

// A screen opened by a link has the tabs behind it, so its back button works.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  const direction = useDirection();
  return (
    <LocaleProvider direction={direction}>
      <NativeTheme>
        <Stack
          screenOptions={{
            headerShown: false,
            // The iOS manifest also allows landscape, for full-screen video only.
            orientation: 'portrait_up',
          }}
          screenLayout={({ route, children }) =>
            route.name.startsWith('teacher/') ? <TeacherGuard>{children}</TeacherGuard> : children
          }
        />
      </NativeTheme>
      <BackgroundSync />
      <NotificationHost />
      <ToastHost />
    </LocaleProvider>
  );
}
