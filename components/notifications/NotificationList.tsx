import { useLingui } from '@lingui/react/macro';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { useNotificationList } from '@/hooks/notifications/useNotificationList';
import { useOpenLink } from '@/hooks/notifications/useOpenLink';
import { formatDay } from '@/lib/format/dates';
import { type NotificationFilter, refreshNotifications } from '@/lib/notifications/cache';
import { getNotificationLink } from '@/lib/notifications/links';
import type { Notification } from '@/lib/notifications/types';
import { NotificationCard } from './NotificationCard';
import { NotificationsEmptyState } from './NotificationsEmptyState';

/** The type filter, and the notifications under a heading for each day. */
export function NotificationList(): ReactNode {
  const { t, i18n } = useLingui();
  const { query, filter, changeFilter } = useNotificationList();
  const openLink = useOpenLink();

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
      <View className="flex-row items-center gap-2 px-4 pb-3">
        <View className="flex-1">
          <SegmentedControl<NotificationFilter>
            value={filter}
            onChange={changeFilter}
            segments={[
              { value: 'all', label: t`All` },
              { value: 'new_lecture', label: t`Lectures` },
              { value: 'chat_reply', label: t`Replies` },
            ]}
          />
        </View>
        <IconButton
          icon="options-outline"
          label={t`Notification settings`}
          onPress={() => router.push('/notification-settings')}
        />
      </View>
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
