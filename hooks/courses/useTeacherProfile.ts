import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

export function useTeacherProfile(id: string): UseQueryResult<Schemas['TeacherProfile']> {
  return useQuery({
    queryKey: ['courses', 'teacher', id],
    queryFn: ({ signal }) => api.get('/teachers/{id}', { path: { id }, signal }),
  });
}
