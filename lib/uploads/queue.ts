export async function runUploadQueue(): Promise<void> {}

export async function deleteUploadFiles(_userId: string): Promise<void> {}
