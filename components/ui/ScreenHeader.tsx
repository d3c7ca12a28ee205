import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { goBack } from '@/lib/navigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** `none` is for tabs, which get a large title instead. */
  navigation?: 'back' | 'close' | 'none';
  onNavigate?(): void;
  /** Shown before the title, such as an avatar. */
  leading?: ReactNode;
  /** Actions at the end of the header. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  navigation = 'back',
  onNavigate = goBack,
  leading,
  children,
}: ScreenHeaderProps): ReactNode {
  const { t } = useLingui();
  return (
    <View className="min-h-[68px] flex-row items-center gap-3 px-4 py-3">
      {navigation === 'back' && (
        <IconButton icon="arrow-back" label={t`Back`} onPress={onNavigate} />
      )}
      {navigation === 'close' && <IconButton icon="close" label={t`Close`} onPress={onNavigate} />}
      {leading}
      <View className="flex-1">
        {title ? (
          <AppText
            role="heading"
            variant={navigation === 'none' ? 'title' : 'heading'}
            numberOfLines={1}
          >
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}
