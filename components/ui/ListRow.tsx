import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { ColorToken } from '@/lib/theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 py-3';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorToken;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  hasChevron = false,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <AppText weight="semibold" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}
