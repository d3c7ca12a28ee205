export function useSubmissionSync(): void {}
