import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { BottomSheetProps } from '@/components/ui/BottomSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { signOut } from '@/lib/accounts/sign-out';

export function SignOutSheet(
  sheetProps: Pick<BottomSheetProps, 'isVisible' | 'onClose' | 'onClosed'>,
): ReactNode {
  const { t } = useLingui();
  const { mutate, isPending, error } = useMutation({
    mutationFn: signOut,
    onSuccess: () => sheetProps.onClose(),
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      icon="log-out-outline"
      title={t`Sign out of Mirqat?`}
      message={t`Anything that is still waiting to send stays on this phone until you sign in again.`}
      confirmLabel={t`Sign out`}
      isLoading={isPending}
      onConfirm={mutate}
    >
      <ErrorNotice error={error} />
    </ConfirmSheet>
  );
}
