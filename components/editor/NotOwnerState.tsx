import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { goBack } from '@/lib/navigation';

export function NotOwnerState(): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t`Only this course's teacher can edit it`}
      action={{ label: t`Go back`, onPress: goBack }}
    />
  );
}
