import { I18nProvider } from '@lingui/react';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { queryClient } from '@/lib/api/query-client';
import type { DeviceServices } from '@/lib/device/services';
import { i18n } from '@/lib/i18n';
import { SocketProvider } from './SocketProvider';
import { StartupGate } from './StartupGate';

interface AppProvidersProps {
  services: DeviceServices;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <I18nProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <ThemeScope>
              <StartupGate services={services}>
                <SocketProvider>{children}</SocketProvider>
              </StartupGate>
            </ThemeScope>
          </QueryClientProvider>
        </I18nProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
