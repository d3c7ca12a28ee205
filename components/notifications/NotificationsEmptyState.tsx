import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import type { NotificationFilter } from '@/lib/notifications/cache';

export function NotificationsEmptyState({ filter }: { filter: NotificationFilter }): ReactNode {
  const { t } = useLingui();
  const browseAction = { label: t`Browse courses`, onPress: () => router.dismissTo('/') };

  if (filter === 'chat_reply') {
    return (
      <EmptyState
        icon="chatbubble-ellipses-outline"
        title={t`No replies yet`}
        message={t`Ask your teacher a question, and the reply will appear here.`}
        action={{ label: t`Open chats`, onPress: () => router.dismissTo('/chats') }}
      />
    );
  }
  if (filter === 'new_lecture') {
    return (
      <EmptyState
        icon="play-outline"
        title={t`No new lectures yet`}
        message={t`When a course of yours gets a new lecture, it will appear here.`}
        action={browseAction}
      />
    );
  }
  return (
    <EmptyState
      icon="notifications-outline"
      title={t`No notifications yet`}
      message={t`New lectures in your courses and your teachers' replies will appear here.`}
      action={browseAction}
    />
  );
}
