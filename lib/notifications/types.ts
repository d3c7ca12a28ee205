import type { Schemas } from '../api/types';

export type Notification = Schemas['Notification'];
export type NotificationType = Schemas['NotificationType'];

export const NOTIFICATION_TYPES: NotificationType[] = ['new_lecture', 'chat_reply'];

/** What a banner or a system notification shows: one notification, or a summary of several. */
export type Alert =
  | { kind: 'single'; id: string; notification: Notification }
  | { kind: 'summary'; id: string; notifications: Notification[]; unreadCount: number };
