import type { ReactNode } from 'react';

export function OpenAttemptCards(_props: { courseId?: string }): ReactNode {
  return null;
}
