import { useQuery } from '@tanstack/react-query';
import { UNREAD_COUNT_KEY } from '@/lib/notifications/cache';
import { pollNotifications } from '@/lib/notifications/poll';
import { useIsStudent } from './useIsStudent';

/** The bell's count. Each fetch is a poll, so it also alerts for what is new. */
export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: UNREAD_COUNT_KEY,
    queryFn: pollNotifications,
    enabled: useIsStudent(),
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });
  return data ?? 0;
}
