import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { describeCode, type SubscriptionCode } from '@/lib/codes/descriptions';
import { CodeStateTag } from './CodeStateTag';
import { CodeText } from './CodeText';

interface CodeRowProps {
  code: SubscriptionCode;
  onSelect(code: SubscriptionCode): void;
}

export const CodeRow = memo(function CodeRow({ code, onSelect }: CodeRowProps): ReactNode {
  const { i18n } = useLingui();
  return (
    <Pressable
      role="button"
      onPress={() => onSelect(code)}
      className="flex-row gap-2 py-3 active:opacity-60"
    >
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <CodeText code={code.code} />
          <CodeStateTag state={code.state} />
        </View>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {describeCode(i18n, code)}
        </AppText>
      </View>
      <View className="pt-1">
        <Icon name="ellipsis-vertical" size={18} color="textMuted" />
      </View>
    </Pressable>
  );
});
