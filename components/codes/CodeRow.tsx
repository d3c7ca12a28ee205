import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { describeCode, type SubscriptionCode } from '@/lib/codes/descriptions';
import { CodeStateTag } from './CodeStateTag';
import { CodeText } from './CodeText';

export function CodeRow({ code, onPress }: { code: SubscriptionCode; onPress(): void }): ReactNode {
  const { i18n } = useLingui();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-2 py-3 active:opacity-60"
    >
      <View className="flex-1">
        <CodeText code={code.code} />
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {describeCode(i18n, code)}
        </AppText>
      </View>
      <CodeStateTag state={code.state} />
      <Icon name="ellipsis-vertical" size={18} color="textMuted" />
    </Pressable>
  );
}
