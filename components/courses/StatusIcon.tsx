import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';

/** A lock or a tick, labelled for screen readers. */
export function StatusIcon({ status }: { status: 'locked' | 'completed' }): ReactNode {
  const { t } = useLingui();
  const isLocked = status === 'locked';
  const label = isLocked ? t`Locked` : t({ message: 'Completed', context: 'lecture' });
  return (
    <View role="img" aria-label={label}>
      {isLocked ? (
        <Icon name="lock-closed-outline" size={20} color="textMuted" />
      ) : (
        <Icon name="checkmark-circle" color="success" />
      )}
    </View>
  );
}
