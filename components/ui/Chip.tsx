import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, ScrollView, View } from 'react-native';
import { useColors } from '@/hooks/app/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  isSelected?: boolean;
  /** Shows a spinner and ignores further taps. */
  isLoading?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  isLoading = false,
}: ChipProps): ReactNode {
  const colors = useColors();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View
        className={`min-h-[38px] max-w-64 flex-row items-center gap-1.5 rounded-full border px-4 ${isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
      >
        {isLoading && <ActivityIndicator color={colors[color]} />}
        {!isLoading && icon && <Icon name={icon} size={17} color={color} />}
        <AppText
          variant="caption"
          weight={isSelected ? 'semibold' : 'regular'}
          color={color}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

/** A scrolling row of chips that runs to the edges of a screen with the usual padding. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="grow gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
