import type { ReactNode } from 'react';
import { SkeletonBlock } from '@/components/ui/Skeleton';

export function ResultSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock className="h-48 rounded-card" />
      <SkeletonBlock className="h-11 rounded-control" />
      <SkeletonBlock className="h-48 rounded-card" />
      <SkeletonBlock className="h-48 rounded-card" />
    </>
  );
}
