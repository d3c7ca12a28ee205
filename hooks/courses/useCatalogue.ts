import { useQuery } from '@tanstack/react-query';
import { type PagedQuery, usePagedQuery } from '@/hooks/app/usePagedQuery';
import { api } from '@/lib/api/client';
import type { Page, Schemas } from '@/lib/api/types';

interface CatalogueFilter {
  search: string;
  /** Empty for every subject. */
  subject: string;
}

export function useCatalogue(filter: CatalogueFilter): PagedQuery<Page<Schemas['CourseSummary']>> {
  return usePagedQuery({
    queryKey: ['courses', 'catalogue', filter],
    fetchPage: (cursor, signal) => api.get('/courses', { query: { ...filter, cursor }, signal }),
    isTransient: filter.search !== '',
  });
}

export function useSubjects(): string[] {
  const query = useQuery({
    queryKey: ['courses', 'subjects'],
    queryFn: ({ signal }) => api.get('/subjects', { signal }),
  });
  return query.data?.subjects ?? [];
}
