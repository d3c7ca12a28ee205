import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

interface LeaveGuardProps {
  /** Must be false in the render before the screen navigates away by itself. */
  isActive: boolean;
  title?: string;
  message?: string;
  isDestructive?: boolean;
}

/** Asks before the screen is left by any back button or gesture. */
export function LeaveGuard({
  isActive,
  title,
  message,
  isDestructive = true,
}: LeaveGuardProps): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      icon="log-out-outline"
      title={title ?? t`Leave without saving?`}
      message={message ?? t`Your changes will be lost.`}
      confirmLabel={t`Leave`}
      cancelLabel={t`Stay`}
      isDestructive={isDestructive}
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
