import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { useStorageUserId } from '@/hooks/app/useUser';
import { formatActivityTime, getOtherUserName, STATUS_LABELS } from '@/lib/chat/labels';
import { getDeliveryStatus, getUnsentStatus } from '@/lib/chat/message-rows';
import type { UnsentMessage } from '@/lib/chat/outbox';
import { showThread } from '@/lib/chat/threads';
import type { Thread } from '@/lib/chat/types';
import { joinDetails } from '@/lib/format/bidi';
import { DeliveryMark } from './DeliveryMark';

const MARK_COLORS = {
  sending: 'textMuted',
  refused: 'danger',
  sent: 'textMuted',
  read: 'accent',
} as const;

interface ThreadRowProps {
  thread: Thread;
  /** Shown instead of the last stored message. */
  unsentMessage?: UnsentMessage;
}

export function ThreadRow({ thread, unsentMessage }: ThreadRowProps): ReactNode {
  const { t, i18n } = useLingui();
  const userId = useStorageUserId();
  const { lastMessage, lastMessageAt, unreadCount, otherReadSequence } = thread;
  const name = getOtherUserName(i18n, thread);
  const time = lastMessageAt && formatActivityTime(i18n, lastMessageAt);
  const isUnread = unreadCount > 0;

  const hasImage = Boolean(unsentMessage ? unsentMessage.image : lastMessage?.imageKey);
  const text = (unsentMessage ?? lastMessage)?.text?.replace(/\s+/g, ' ');
  const preview = text || (hasImage ? t`Image` : t`No messages yet`);
  const status = unsentMessage
    ? getUnsentStatus(unsentMessage)
    : lastMessage && getDeliveryStatus(lastMessage, { userId, otherReadSequence });
  const label = joinDetails(i18n, [
    name,
    thread.courseTitle,
    preview,
    time,
    status && t(STATUS_LABELS[status]),
    isUnread &&
      t`${plural(unreadCount, { one: '1 unread message', other: `${unreadCount} unread messages` })}`,
  ]);

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => showThread(thread)}
      className="flex-row items-center gap-3 py-3 active:opacity-60"
    >
      <Avatar name={name} size={50} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <AppText variant="label" numberOfLines={1} className="flex-1">
            {name}
          </AppText>
          <AppText variant="small" color={isUnread ? 'accent' : 'textMuted'}>
            {time}
          </AppText>
        </View>
        <AppText variant="small" color="accent" numberOfLines={1}>
          {thread.courseTitle}
        </AppText>
        <View className="flex-row items-center gap-1.5 pt-0.5">
          {status && <DeliveryMark status={status} color={MARK_COLORS[status]} />}
          {hasImage && <Icon name="image-outline" size={16} color="textMuted" />}
          <AppText
            variant="caption"
            weight={isUnread ? 'semibold' : 'regular'}
            color={isUnread ? 'text' : 'textMuted'}
            numberOfLines={1}
            className="flex-1"
          >
            {preview}
          </AppText>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Pressable>
  );
}
