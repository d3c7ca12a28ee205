export async function pollNotifications(): Promise<void> {}
