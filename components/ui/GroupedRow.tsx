import type { ReactNode } from 'react';
import { View } from 'react-native';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a card, so the rows of a virtualized list look like a single card. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactNode {
  return (
    <View
      className={`border-x border-border bg-surface px-4 ${isFirst ? 'rounded-t-card border-t' : ''} ${isLast ? 'rounded-b-card border-b' : ''}`}
    >
      {!isFirst && <View className="h-px bg-border" />}
      {children}
    </View>
  );
}
