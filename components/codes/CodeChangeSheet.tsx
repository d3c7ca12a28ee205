import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { type CodeChange, useChangeCode } from '@/hooks/codes/useCodes';
import type { SubscriptionCode } from '@/lib/codes/descriptions';
import { showToast } from '@/lib/toast';
import { CodeText } from './CodeText';

interface CodeChangeSheetProps {
  code: SubscriptionCode;
  change: CodeChange;
  isVisible: boolean;
  onClose(): void;
}

/** States the consequence of revoking a code or resetting its devices, then does it. */
export function CodeChangeSheet({
  code,
  change,
  isVisible,
  onClose,
}: CodeChangeSheetProps): ReactNode {
  const { t } = useLingui();
  const changeCode = useChangeCode(change);
  const isRevocation = change === 'revoke';
  const { successMessage, ...text } = isRevocation
    ? {
        title: t`Revoke this code?`,
        message:
          code.state === 'active'
            ? t`The student loses the access it gave at once. Their past results stay. This can't be undone.`
            : t`Nobody will be able to redeem it. This can't be undone.`,
        confirmLabel: t`Revoke code`,
        cancelLabel: t`Keep code`,
        successMessage: t`Code revoked.`,
      }
    : {
        title: t`Reset this code's devices?`,
        message: t`The course locks on the student's devices until they tap "Use this device" on the ones they want to keep.`,
        confirmLabel: t`Reset devices`,
        successMessage: t`Devices reset.`,
      };

  function handleSuccess(): void {
    onClose();
    showToast(successMessage);
  }

  return (
    <ConfirmSheet
      {...text}
      isVisible={isVisible}
      onClose={onClose}
      icon={isRevocation ? 'ban-outline' : 'refresh-outline'}
      isDestructive={isRevocation}
      isLoading={changeCode.isPending}
      onConfirm={() => changeCode.mutate(code.id, { onSuccess: handleSuccess })}
    >
      <CodeText code={code.code} isLarge />
      <ErrorNotice error={changeCode.error} />
    </ConfirmSheet>
  );
}
