import type { ReactNode } from 'react';
import { SkeletonBlock, SkeletonRows, SkeletonStatTiles } from '@/components/ui/Skeleton';

/** Three tiles, a chart and rows: the shape of a student's page and of a quiz's statistics. */
export function ReportSkeleton(): ReactNode {
  return (
    <>
      <SkeletonStatTiles />
      <SkeletonBlock className="h-52 rounded-card" />
      <SkeletonRows rowCount={3} />
    </>
  );
}
