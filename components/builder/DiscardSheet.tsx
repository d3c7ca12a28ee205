import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

export function DiscardSheet(props: {
  isVisible: boolean;
  onClose(): void;
  onConfirm(): void;
}): ReactNode {
  const { t } = useLingui();
  return (
    <ConfirmSheet
      {...props}
      icon="arrow-undo-outline"
      title={t`Discard your changes?`}
      message={t`Everything you wrote since the last save is deleted from this phone.`}
      confirmLabel={t`Discard`}
      isDestructive
    />
  );
}
