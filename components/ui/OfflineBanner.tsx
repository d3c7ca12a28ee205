import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { Notice } from './Notice';

export function OfflineBanner({ message }: { message?: string }): ReactNode {
  const { t } = useLingui();
  if (useIsOnline()) return null;
  return (
    <View className="px-4 pb-3">
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        message={message ?? t`No connection. Showing the last saved copy.`}
      />
    </View>
  );
}
