import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { isolateFormulas } from '@/lib/format/user-text';

export function Explanation({ text }: { text: string }): ReactNode {
  return (
    <View className="flex-row gap-2">
      <Icon name="bulb-outline" size={20} color="warning" />
      <AppText variant="caption" color="textMuted" className="flex-1">
        {isolateFormulas(text)}
      </AppText>
    </View>
  );
}
