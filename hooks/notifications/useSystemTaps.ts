import { useRootNavigationState } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useUser } from '@/hooks/app/useUser';
import { getDeviceServices } from '@/lib/device/services';
import { parseTapData } from '@/lib/notifications/links';
import { useOpenLink } from './useOpenLink';

/** Opens the target of a tapped system notification, including the one that launched the app. */
export function useSystemTaps(): void {
  const userId = useUser()?.id;
  const openLink = useOpenLink();
  const isRouterReady = Boolean(useRootNavigationState()?.key);

  // The launching tap can be both stored and reported as an event. Clearing it opens it only once.
  const openLastTap = useEffectEvent(() => {
    const { notifications } = getDeviceServices();
    const data = notifications.getLastTapData();
    if (!data) return;
    notifications.clearLastTap();
    const link = parseTapData(userId, data);
    if (link) openLink(link);
  });

  useEffect(() => {
    if (!isRouterReady) return undefined;
    const unsubscribe = getDeviceServices().notifications.subscribeToTaps(() => openLastTap());
    openLastTap();
    return unsubscribe;
  }, [isRouterReady]);
}
