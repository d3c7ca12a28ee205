import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { CountBadge } from '@/components/ui/CountBadge';
import { useActiveUploadCount } from '@/hooks/uploads/useActiveUploadCount';
import { formatPercentage } from '@/lib/format/numbers';
import { getSentPercentage, transferStore } from '@/lib/uploads/progress';

/** The running upload's percentage, or else the number of unfinished uploads. */
export function UploadTabBadge({ className }: { className: string }): ReactNode {
  const activeUploadCount = useActiveUploadCount();
  const percentage = useStore(
    transferStore,
    ({ transfer }) => transfer && getSentPercentage(transfer.bytesSent, transfer.totalBytes),
  );
  if (percentage === null) return <CountBadge count={activeUploadCount} className={className} />;
  return (
    <View className={`h-5 w-10 items-center justify-center rounded-full bg-primary ${className}`}>
      <AppText variant="small" weight="bold" color="onPrimary" allowFontScaling={false}>
        {formatPercentage(percentage)}
      </AppText>
    </View>
  );
}
