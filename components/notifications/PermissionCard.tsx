import { useLingui } from '@lingui/react/macro';
import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { useErrorToast } from '@/hooks/app/useErrorToast';
import { usePermission, useRequestPermission } from '@/hooks/notifications/usePermission';

/** Says how to grant the system's permission. It renders nothing once that is granted. */
export function PermissionCard(): ReactNode {
  const { t } = useLingui();
  const permission = usePermission();
  const requestPermission = useRequestPermission();
  const showError = useErrorToast();

  if (permission === undefined || permission === 'granted') return null;
  const isDenied = permission === 'denied';

  async function handleOpenSettings(): Promise<void> {
    try {
      await openSettings();
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Card>
      <View className="flex-row gap-3">
        <IconCircle icon="notifications-off-outline" tone={isDenied ? 'warning' : 'accent'} />
        <View className="flex-1 gap-0.5">
          <AppText weight="bold">{t`Notifications are off on this phone`}</AppText>
          <AppText variant="caption" color="textMuted">
            {isDenied
              ? t`Open the phone's settings, choose Notifications, and allow them for Mirqat.`
              : t`We'll tell you when your teacher publishes a lecture or answers your question.`}
          </AppText>
        </View>
      </View>
      {isDenied ? (
        <Button
          icon="settings-outline"
          label={t`Open phone settings`}
          onPress={handleOpenSettings}
        />
      ) : (
        <Button label={t`Turn on notifications`} onPress={requestPermission} />
      )}
    </Card>
  );
}
