import type { ReactNode } from 'react';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';

export function CourseSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock className="h-[150px] rounded-card" />
      <SkeletonBlock className="h-7 w-2/3 rounded-full" />
      <SkeletonBlock className="h-3 w-5/6 rounded-full" />
      <SkeletonRows rowCount={1} />
      <SkeletonBlock className="h-11 rounded-control" />
      <SkeletonRows rowCount={3} />
    </>
  );
}
