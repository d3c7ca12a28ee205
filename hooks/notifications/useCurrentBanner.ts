import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { bannerStore, isBannerSuppressed, removeBanners } from '@/lib/notifications/banners';
import type { Alert } from '@/lib/notifications/types';

const BANNER_DURATION_MS = 6000;

/** The alert to show now. A suppressed alert is dropped, not postponed: the bell counts it. */
export function useCurrentBanner(): Alert | undefined {
  const pathname = usePathname();
  const alerts = useStore(bannerStore, (state) => state.alerts);
  const currentAlert = alerts.find((alert) => !isBannerSuppressed(alert, pathname));

  useEffect(
    () => removeBanners((alert) => isBannerSuppressed(alert, pathname)),
    [alerts, pathname],
  );

  useEffect(() => {
    if (!currentAlert) return undefined;
    const timer = setTimeout(
      () => removeBanners((alert) => alert === currentAlert),
      BANNER_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [currentAlert]);

  return currentAlert;
}
