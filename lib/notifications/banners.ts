import { create } from 'zustand';
import { getAlertLink } from './links';
import type { Alert } from './types';

const MAX_QUEUED_BANNERS = 3;

/** The banners that wait to be shown. The first one is on screen. */
export const bannerStore = create<{ alerts: Alert[] }>()(() => ({ alerts: [] }));

/** Queues `alert`, in place of a queued alert with the same id. */
export function enqueueBanner(alert: Alert): void {
  bannerStore.setState(({ alerts }) => ({
    alerts: alerts.some(({ id }) => id === alert.id)
      ? alerts.map((queuedAlert) => (queuedAlert.id === alert.id ? alert : queuedAlert))
      : [...alerts, alert].slice(-MAX_QUEUED_BANNERS),
  }));
}

export function removeBanners(shouldRemove: (alert: Alert) => boolean): void {
  const { alerts } = bannerStore.getState();
  if (alerts.some(shouldRemove)) {
    bannerStore.setState({ alerts: alerts.filter((alert) => !shouldRemove(alert)) });
  }
}

/** No banner interrupts a quiz, or leads to the screen that is already open. */
export function isBannerSuppressed(alert: Alert, pathname: string): boolean {
  return pathname.startsWith('/take/') || pathname === getAlertLink(alert).path;
}
