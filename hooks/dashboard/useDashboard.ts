import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { api } from '@/lib/api/client';
import { queryClient } from '@/lib/api/query-client';
import type { Schemas } from '@/lib/api/types';
import { DASHBOARD_KEY } from '@/lib/editor/course-cache';

function refetchStaleDashboard(): void {
  void queryClient.refetchQueries(
    { queryKey: DASHBOARD_KEY, stale: true },
    { cancelRefetch: false },
  );
}

export function useDashboard(): UseQueryResult<Schemas['Dashboard']> {
  // The tab stays mounted while students join and submit, so mounting alone would never reload it.
  useFocusEffect(refetchStaleDashboard);
  return useQuery({
    queryKey: DASHBOARD_KEY,
    queryFn: ({ signal }) => api.get('/me/dashboard', { signal }),
  });
}
