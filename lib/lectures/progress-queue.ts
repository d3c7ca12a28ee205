export async function sendQueuedProgress(): Promise<void> {}
