import { useLingui } from '@lingui/react/macro';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconCircle } from '@/components/ui/IconCircle';
import { formatRelativeTime, formatTime } from '@/lib/format/dates';
import { describeNotification } from '@/lib/notifications/text';
import type { Notification } from '@/lib/notifications/types';
import { TYPE_ICONS } from './type-icons';

interface NotificationCardProps {
  notification: Notification;
  onPress(): void;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps): ReactNode {
  const { t, i18n } = useLingui();
  const { type, read, createdAt } = notification;
  const { title, subtitle, body } = describeNotification(i18n, notification);
  const isToday = dayjs().isSame(createdAt, 'day');
  const time = isToday ? formatRelativeTime(i18n, createdAt) : formatTime(i18n, createdAt);
  const unreadLabel = t({ message: 'Unread', context: 'notification' });

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`flex-row gap-3 rounded-card border p-4 active:opacity-70 ${read ? 'border-border bg-surface' : 'border-transparent bg-accentSurface'}`}
    >
      <IconCircle icon={TYPE_ICONS[type]} tone={read ? 'accent' : 'primary'} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-2">
          <AppText weight={read ? 'semibold' : 'bold'} numberOfLines={2} className="flex-1">
            {title}
          </AppText>
          {!read && (
            <View
              role="img"
              aria-label={unreadLabel}
              className="mt-2 h-2.5 w-2.5 rounded-full bg-accent"
            />
          )}
        </View>
        <AppText numberOfLines={2}>{body}</AppText>
        {/* Separate texts, so that a long course title is cut and the time is not. */}
        <View className="flex-row items-center gap-1.5">
          <AppText variant="caption" color="textMuted" numberOfLines={1} className="shrink">
            {subtitle}
          </AppText>
          <View className="h-[3px] w-[3px] rounded-full bg-textMuted" />
          <AppText variant="caption" color="textMuted" className="shrink-0">
            {time}
          </AppText>
        </View>
      </View>
    </Pressable>
  );
}
