import type { ReactNode } from 'react';

export function ActiveUploadCard(): ReactNode {
  return null;
}
