import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Collection } from '@/lib/storage/collection';
import { useStorageUserId } from './useUser';

/** The current user's records, updated after each write. Undefined until the first read. */
export function useCollection<Value>(collection: Collection<Value>): Value[] | undefined {
  const userId = useStorageUserId();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      collection.subscribe(async () => {
        const filters = { queryKey: ['local', collection.name] } as const;
        // Invalidating alone would reuse a first read that started before this write.
        await queryClient.cancelQueries(filters);
        await queryClient.invalidateQueries(filters);
      }),
    [collection, queryClient],
  );

  return useQuery({
    queryKey: ['local', collection.name, userId],
    queryFn: () => collection.list(userId),
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
    meta: { isTransient: true },
  }).data;
}
