export function useActiveUploadCount(): number {
  return 0;
}
