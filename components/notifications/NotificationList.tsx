import { useLingui } from '@lingui/react/macro';
import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { PagedList } from '@/components/ui/PagedList';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { useNotificationPages } from '@/hooks/notifications/useNotificationPages';
import { useOpenLink } from '@/hooks/notifications/useOpenLink';
import { formatDay } from '@/lib/format/dates';
import {
  type NotificationFilter,
  refreshNotifications,
  seedFilteredList,
} from '@/lib/notifications/cache';
import { getNotificationLink } from '@/lib/notifications/links';
import type { Notification } from '@/lib/notifications/types';
import { NotificationCard } from './NotificationCard';
import { NotificationFilterBar } from './NotificationFilterBar';
import { NotificationsEmptyState } from './NotificationsEmptyState';

/** The type filter, and the notifications under a heading for each day. */
export function NotificationList(): ReactNode {
  const { i18n } = useLingui();
  const [filter, setFilter] = useState<NotificationFilter>('all');
  const query = useNotificationPages(filter);
  const openLink = useOpenLink();

  function changeFilter(nextFilter: NotificationFilter): void {
    if (nextFilter !== 'all' && nextFilter !== filter) seedFilteredList(nextFilter);
    setFilter(nextFilter);
  }

  function renderNotification(notification: Notification, previous?: Notification): ReactNode {
    const isFirstOfDay =
      !previous || !dayjs(previous.createdAt).isSame(notification.createdAt, 'day');
    return (
      <View className="gap-2">
        {isFirstOfDay && (
          <AppText role="heading" variant="caption" weight="semibold" color="textMuted">
            {formatDay(i18n, notification.createdAt)}
          </AppText>
        )}
        <NotificationCard
          notification={notification}
          onPress={() => openLink(getNotificationLink(notification))}
        />
      </View>
    );
  }

  return (
    <>
      <NotificationFilterBar filter={filter} onChange={changeFilter} />
      <PagedList
        key={filter}
        query={query}
        renderItem={renderNotification}
        onRefresh={refreshNotifications}
        emptyState={<NotificationsEmptyState filter={filter} />}
        skeleton={
          <>
            <SkeletonBlock className="mt-1 h-3 w-12 rounded-full" />
            <SkeletonRows rowCount={6} />
          </>
        }
      />
    </>
  );
}
