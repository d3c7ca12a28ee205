import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonBlock } from '@/components/ui/Skeleton';

/** The builder's screen while `query` is loading or has failed. */
export function BuilderPlaceholder({
  title,
  query,
}: {
  title: string;
  query: UseQueryResult<unknown>;
}): ReactNode {
  const skeleton = (
    <>
      <SkeletonBlock className="mt-6 h-[50px] rounded-control" />
      <SkeletonBlock className="h-9 w-1/2 rounded-full" />
      {Array.from({ length: 5 }, (_, index) => (
        <SkeletonBlock key={index} className="h-14 rounded-card" />
      ))}
    </>
  );
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryView query={query} skeleton={skeleton}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
