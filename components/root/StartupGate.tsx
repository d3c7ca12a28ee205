import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useMutation } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import type { DeviceServices } from '@/lib/device/services';
import { initializeApp } from '@/lib/initialize';
import { CrashScreen } from './CrashScreen';

const FONTS = {
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_600SemiBold,
  IBMPlexSansArabic_700Bold,
  ...Ionicons.font,
};

interface StartupGateProps {
  services: DeviceServices;
  children: ReactNode;
}

/** Holds the splash screen until the fonts, settings, database and session are loaded. */
export function StartupGate({ services, children }: StartupGateProps): ReactNode {
  const { mutate: startApp, status } = useMutation({
    mutationFn: () => Promise.all([loadAsync(FONTS), initializeApp(services)]),
    // The system may restrict background work. Queues then run only while the app is open.
    onSuccess: () => void services.registerBackgroundTask().catch(() => {}),
    onSettled: () => SplashScreen.hide(),
  });
  useEffect(() => startApp(), [startApp]);

  if (status === 'error') return <CrashScreen retry={startApp} />;
  return status === 'success' ? children : null;
}
