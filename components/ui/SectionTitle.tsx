import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

/** `children` is an optional action at the end of the line. */
export function SectionTitle({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View className="flex-row items-center gap-3 pt-1">
      <AppText role="heading" variant="heading" className="flex-1">
        {title}
      </AppText>
      {children}
    </View>
  );
}
