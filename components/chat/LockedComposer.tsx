import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { Thread } from '@/lib/chat/types';
import { describeLock } from '@/lib/courses/access';
import { openRedeem } from '@/lib/navigation';

/** Replaces the composer for a student without access, and leads to Redeem Code. */
export function LockedComposer({ thread: { access, courseId } }: { thread: Thread }): ReactNode {
  const { t, i18n } = useLingui();
  const isOtherDevice = access === 'device_not_bound';
  return (
    <View className="gap-2 px-4 pb-3 pt-2">
      <Notice
        tone="neutral"
        icon="lock-closed-outline"
        message={
          isOtherDevice
            ? t`Your subscription isn't active on this device. Activate it here to send messages.`
            : t`Your subscription code was cancelled. You can read this chat, but sending needs a new code.`
        }
      />
      <Button
        variant="secondary"
        icon={isOtherDevice ? 'phone-portrait-outline' : 'ticket-outline'}
        label={describeLock(i18n, access).actionLabel}
        onPress={() => openRedeem({ courseId })}
      />
    </View>
  );
}
