import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useRemainingSeconds } from '@/hooks/accounts/useRemainingSeconds';
import { formatClock } from '@/lib/format/numbers';

interface ResendCodeProps {
  resendAtMs: number;
  /** True when a new code is the only way forward. */
  isMainAction: boolean;
  isSending: boolean;
  onResend(): void;
}

export function ResendCode({
  resendAtMs,
  isMainAction,
  isSending,
  onResend,
}: ResendCodeProps): ReactNode {
  const { t } = useLingui();
  const remainingSec = useRemainingSeconds(resendAtMs);
  const isWaiting = remainingSec > 0;
  const remainingTime = formatClock(remainingSec);

  return (
    <>
      {(isMainAction || !isWaiting) && (
        <Button
          label={t`Send a new code`}
          variant={isMainAction ? 'primary' : 'link'}
          isDisabled={isWaiting}
          isLoading={isSending}
          onPress={onResend}
        />
      )}
      {isWaiting && (
        <AppText variant="caption" color="textMuted" isCentered className="py-1">
          {t`You can ask for a new code in ${remainingTime}`}
        </AppText>
      )}
    </>
  );
}
