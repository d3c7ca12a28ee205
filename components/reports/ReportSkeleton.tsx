import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';

/** Three tiles, a chart and rows: the shape of a student's page and of a quiz's statistics. */
export function ReportSkeleton(): ReactNode {
  return (
    <>
      <View className="flex-row gap-2">
        <SkeletonBlock className="h-[74px] flex-1 rounded-card" />
        <SkeletonBlock className="h-[74px] flex-1 rounded-card" />
        <SkeletonBlock className="h-[74px] flex-1 rounded-card" />
      </View>
      <SkeletonBlock className="h-52 rounded-card" />
      <SkeletonRows rowCount={3} />
    </>
  );
}
