import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isRefusal } from '@/lib/api/errors';
import { ErrorState } from './ErrorState';
import { Skeleton, SkeletonRows } from './Skeleton';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  /** Placeholder shapes like the content. The default is rows. */
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** The failure to show instead of a query's content, or null. */
export function getBlockingError(query: UseQueryResult<unknown>): Error | null {
  // A saved copy outlives a network failure, but not the server saying that it is gone or locked.
  if (isRefusal(query.error)) return query.error;
  if (query.data !== undefined && !query.isPlaceholderData) return null;
  return query.isPaused ? query.failureReason : query.error;
}

/** Renders a query's data, or its loading, offline, not-found or error state. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const error = getBlockingError(query);
  if (error) return <ErrorState error={error} onRetry={query.refetch} />;
  if (query.data !== undefined) return children(query.data);
  return (
    <View className="flex-1 overflow-hidden px-4">
      <Skeleton>{skeleton ?? <SkeletonRows />}</Skeleton>
    </View>
  );
}
