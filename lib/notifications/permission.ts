export async function offerNotificationPermission(): Promise<void> {}
