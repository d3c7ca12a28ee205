export async function runUploadQueue(): Promise<void> {}
