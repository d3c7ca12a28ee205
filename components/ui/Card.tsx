import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface CardProps {
  children: ReactNode;
  /** Replaces the default padding and gap. */
  className?: string;
  onPress?(): void;
}

export function Card({ children, className = 'gap-3 p-4', onPress }: CardProps): ReactNode {
  const cardClassName = `rounded-card border border-border bg-surface ${className}`;
  if (!onPress) return <View className={cardClassName}>{children}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${cardClassName} active:opacity-70`}
    >
      {children}
    </Pressable>
  );
}
