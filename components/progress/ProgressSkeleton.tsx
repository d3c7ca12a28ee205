import type { ReactNode } from 'react';
import { SkeletonBlock, SkeletonRows, SkeletonStatTiles } from '@/components/ui/Skeleton';

export function ProgressSkeleton(): ReactNode {
  return (
    <>
      <SkeletonStatTiles />
      <SkeletonBlock className="h-64 rounded-card" />
      <SkeletonRows rowCount={4} />
    </>
  );
}
