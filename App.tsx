import './global.css';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AppProviders } from '@/components/root/AppProviders';
import type { DeviceServices } from '@/lib/device/services';

void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app', true, /\.tsx$/);

/** Holds no state: re-rendering ExpoRoot would reset the root layout. */
export function App({ services }: { services: DeviceServices }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
