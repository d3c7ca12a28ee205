import { useQuery } from '@tanstack/react-query';
import { useUser } from '@/hooks/app/useUser';
import { api } from '@/lib/api/client';

export function useUnreadThreadCount(): number {
  const isSignedIn = useUser() !== null;
  const query = useQuery({
    queryKey: ['threads', 'unreadCount'],
    queryFn: ({ signal }) => api.get('/me/unread-thread-count', { signal }),
    enabled: isSignedIn,
  });
  return query.data?.unreadThreadCount ?? 0;
}
