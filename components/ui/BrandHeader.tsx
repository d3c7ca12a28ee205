import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Logo } from './Logo';

interface BrandHeaderProps {
  /** The small line above the title, such as a greeting. */
  overline?: string;
  title: string;
  children?: ReactNode;
}

/** The header of Home and the Dashboard. */
export function BrandHeader({ overline, title, children }: BrandHeaderProps): ReactNode {
  return (
    <View className="min-h-[68px] flex-row items-center gap-3 px-4 py-2.5">
      <Logo size={42} />
      <View className="flex-1">
        {overline ? (
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {overline}
          </AppText>
        ) : null}
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}
