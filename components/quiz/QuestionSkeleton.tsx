import type { ReactNode } from 'react';
import { SkeletonBlock } from '@/components/ui/Skeleton';

export function QuestionSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock className="mt-1 h-1.5 rounded-full" />
      <SkeletonBlock className="my-1 h-4 w-24 rounded-full" />
      <SkeletonBlock className="h-28 rounded-card" />
      {[1, 2, 3, 4].map((key) => (
        <SkeletonBlock key={key} className="h-14 rounded-control" />
      ))}
    </>
  );
}
