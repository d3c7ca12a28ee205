import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Tag } from '@/components/ui/Tag';

export function QuizStatusTag({ isPublished }: { isPublished: boolean }): ReactNode {
  const { t } = useLingui();
  const label = isPublished ? t({ message: 'Published', context: 'quiz' }) : t`Draft`;
  return <Tag tone={isPublished ? 'success' : 'neutral'} label={label} />;
}
