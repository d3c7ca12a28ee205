import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useColors } from '@/hooks/app/useTheme';
import type { ColorToken } from '@/lib/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: { className: 'min-h-[52px] bg-primary px-4', color: 'onPrimary' },
  secondary: {
    className: 'min-h-[52px] border border-border bg-accentSurface px-4',
    color: 'accent',
  },
  danger: { className: 'min-h-[52px] bg-dangerFill px-4', color: 'onPrimary' },
  link: { className: 'min-h-11 min-w-11 px-1', color: 'accent' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores further taps. */
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { color, className: variantClassName } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control py-1 active:opacity-70 ${variantClassName} ${isDisabled ? 'opacity-50' : ''} ${className}`}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={variant === 'link' ? 'body' : 'label'}
        weight="semibold"
        color={color}
        isCentered
        className="shrink"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
