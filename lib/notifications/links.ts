import type { Alert, Notification } from './types';

const LIST_PATH = '/notifications';

/** Where a tap leads. The screen at `path` says so itself when its content is gone or locked. */
export interface NotificationLink {
  path: string;
  /** The notification that the tap marks read. A summary has none. */
  notificationId?: string;
}

export function getNotificationLink({
  id,
  type,
  targetId,
}: Pick<Notification, 'id' | 'type' | 'targetId'>): NotificationLink {
  const path = type === 'new_lecture' ? `/lectures/${targetId}` : `/threads/${targetId}`;
  return { path, notificationId: id };
}

export function getAlertLink(alert: Alert): NotificationLink {
  return alert.kind === 'single' ? getNotificationLink(alert.notification) : { path: LIST_PATH };
}

/** The `data` of a system notification. A remote push carries the same fields. */
export function createTapData(userId: string, alert: Alert): Record<string, string> {
  if (alert.kind === 'summary') return { userId };
  const { id, type, targetId } = alert.notification;
  return { userId, id, type, targetId };
}

/** Returns undefined for a notification of an account other than `userId`. */
export function parseTapData(
  userId: string | undefined,
  data: Record<string, unknown>,
): NotificationLink | undefined {
  if (userId === undefined || data.userId !== userId) return undefined;
  const { id, type, targetId } = data;
  const hasTarget =
    (type === 'new_lecture' || type === 'chat_reply') &&
    typeof id === 'string' &&
    typeof targetId === 'string';
  return hasTarget ? getNotificationLink({ id, type, targetId }) : { path: LIST_PATH };
}
