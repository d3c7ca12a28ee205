import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useColors } from '@/hooks/app/useTheme';
import type { ColorToken } from '@/lib/theme/tokens';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';

const VARIANT_CLASS_NAMES = {
  outlined: 'rounded-[14px] border border-border bg-surface',
  filled: 'rounded-full bg-primary',
  plain: '',
};

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  color?: ColorToken;
  badgeCount?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = variant === 'filled' ? 'onPrimary' : 'text',
  badgeCount = 0,
  isLoading = false,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center active:opacity-60 ${VARIANT_CLASS_NAMES[variant]} ${isDisabled ? 'opacity-40' : ''}`}
    >
      {isLoading ? <ActivityIndicator color={colors[color]} /> : <Icon name={icon} color={color} />}
      <CountBadge count={badgeCount} className="absolute -end-1.5 -top-1.5" />
    </Pressable>
  );
}
