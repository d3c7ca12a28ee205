export async function sendQueuedSubmissions(): Promise<void> {}
