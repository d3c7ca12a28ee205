import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

export function useDashboard(): UseQueryResult<Schemas['Dashboard']> {
  return useQuery({
    queryKey: ['courses', 'dashboard'],
    queryFn: ({ signal }) => api.get('/me/dashboard', { signal }),
  });
}
