import type { ReactNode } from 'react';

export function UploadQueueButton(): ReactNode {
  return null;
}
