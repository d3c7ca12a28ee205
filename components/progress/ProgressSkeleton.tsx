import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';

export function ProgressSkeleton(): ReactNode {
  return (
    <>
      <View className="flex-row gap-2">
        {[1, 2, 3].map((key) => (
          <SkeletonBlock key={key} className="h-[74px] flex-1 rounded-card" />
        ))}
      </View>
      <SkeletonBlock className="h-64 rounded-card" />
      <SkeletonRows rowCount={4} />
    </>
  );
}
