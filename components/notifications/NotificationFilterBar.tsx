import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { NotificationFilter } from '@/lib/notifications/cache';

/** Below this width, in points at 100 % font size, the labels need the whole row. */
const MIN_WIDTH_FOR_SHORTCUT = 300;

interface NotificationFilterBarProps {
  filter: NotificationFilter;
  onChange(filter: NotificationFilter): void;
}

/** The type filter, and a shortcut to the notification settings. */
export function NotificationFilterBar({ filter, onChange }: NotificationFilterBarProps): ReactNode {
  const { t } = useLingui();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View className="flex-row items-center gap-2 px-4 pb-3">
      <View className="flex-1">
        <SegmentedControl<NotificationFilter>
          value={filter}
          onChange={onChange}
          segments={[
            { value: 'all', label: t`All` },
            { value: 'new_lecture', label: t`Lectures` },
            { value: 'chat_reply', label: t`Replies` },
          ]}
        />
      </View>
      {width / fontScale >= MIN_WIDTH_FOR_SHORTCUT && (
        <IconButton
          icon="options-outline"
          label={t`Notification settings`}
          onPress={() => router.navigate('/notification-settings')}
        />
      )}
    </View>
  );
}
