import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenBackground } from '@/components/ui/ScreenBackground';

export function CrashScreen({ retry }: { retry(): void }): ReactNode {
  const { t } = useLingui();
  return (
    <View className="flex-1">
      <ScreenBackground />
      <EmptyState
        icon="construct-outline"
        title={t`Mirqat ran into a problem`}
        message={t`Your answers and progress are safe on this device.`}
        action={{ label: t`Try again`, onPress: retry }}
      />
    </View>
  );
}
