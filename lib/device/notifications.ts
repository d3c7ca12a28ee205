export interface SystemNotifications {}
