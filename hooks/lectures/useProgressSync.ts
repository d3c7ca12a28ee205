export function useProgressSync(): void {}
