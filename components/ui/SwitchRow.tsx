import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** Draws its own track: the native Switch follows the system's direction, not the app's. */
export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={`active:opacity-70 ${isDisabled ? 'opacity-50' : ''}`}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View
            className={`h-7 w-12 justify-center rounded-full px-1 ${value ? 'items-end bg-primary' : 'items-start bg-track'}`}
          >
            <View className={`h-5 w-5 rounded-full ${value ? 'bg-onPrimary' : 'bg-textMuted'}`} />
          </View>
        }
      />
    </Pressable>
  );
}
