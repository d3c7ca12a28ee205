import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useErrorToast } from '@/hooks/app/useErrorToast';
import { useMarkRead } from '@/hooks/notifications/useMarkRead';
import { useUnreadCount } from '@/hooks/notifications/useUnreadCount';

export function MarkAllReadButton(): ReactNode {
  const { t } = useLingui();
  const unreadCount = useUnreadCount();
  const markRead = useMarkRead();
  const showError = useErrorToast();

  if (unreadCount === 0) return null;
  return (
    <Button
      variant="link"
      label={t`Mark all read`}
      isLoading={markRead.isPending}
      onPress={() => markRead.mutate({}, { onError: showError })}
      className="max-w-[45%]"
    />
  );
}
