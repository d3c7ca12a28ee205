import type { SystemNotifications } from '@/lib/device/notifications';

export const previewNotifications: SystemNotifications = {};
