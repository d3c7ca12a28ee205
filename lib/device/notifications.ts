/** `requestable` means that asking would show the system's prompt; `denied` that it would not. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

interface NotificationChannel {
  id: string;
  name: string;
}

interface SystemNotification {
  /** Presenting a notification replaces the one in the tray that has the same `id`. */
  id: string;
  channelId: string;
  title: string;
  subtitle?: string;
  body: string;
  /** Returned by `getLastTapData`. */
  data: Record<string, unknown>;
}

/** The system's notification tray, app icon badge and permission. */
export interface SystemNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Creates or renames the categories that Android lists in its settings. */
  setChannels(channels: NotificationChannel[]): Promise<void>;
  present(notification: SystemNotification): Promise<void>;
  getPresentedIds(): Promise<string[]>;
  dismiss(id: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** On Android, a count of 0 also empties the tray. */
  setBadgeCount(count: number): Promise<void>;
  /** The `data` of the last tapped notification, which may have launched the app. */
  getLastTapData(): Record<string, unknown> | undefined;
  clearLastTap(): void;
  /** Calls `listener` once a tap is readable with `getLastTapData`. Returns the unsubscriber. */
  subscribeToTaps(listener: () => void): () => void;
}
