export function useAccountSync(): void {}
