export function useUploadSync(): void {}
