import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsNarrow } from '@/hooks/app/useIsNarrow';
import type { NotificationFilter } from '@/lib/notifications/cache';

interface NotificationFilterBarProps {
  filter: NotificationFilter;
  onChange(filter: NotificationFilter): void;
}

/** The type filter, and a shortcut to the notification settings. */
export function NotificationFilterBar({ filter, onChange }: NotificationFilterBarProps): ReactNode {
  const { t } = useLingui();
  const isNarrow = useIsNarrow();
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
      {!isNarrow && (
        <IconButton
          icon="options-outline"
          label={t`Notification settings`}
          onPress={() => router.navigate('/notification-settings')}
        />
      )}
    </View>
  );
}
