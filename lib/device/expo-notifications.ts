import type { SystemNotifications } from './notifications';

export const expoNotifications: SystemNotifications = {};
