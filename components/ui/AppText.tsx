import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { useColors } from '@/hooks/app/useTheme';
import { type ColorToken, fontFamilies, MAX_FONT_SCALE, textStyles } from '@/lib/theme/tokens';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  weight?: keyof typeof fontFamilies;
  color?: ColorToken;
  isCentered?: boolean;
}

/** All text. It aligns to the layout's start and reads in its first strong character's direction. */
export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  isCentered = false,
  className = '',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  const fontFamily = weight ? fontFamilies[weight] : textStyles[variant].fontFamily;
  return (
    <Text
      // On a phone, `left` means the start of the layout direction.
      className={`${isCentered ? 'text-center' : 'text-left'} ${className}`}
      style={[{ ...textStyles[variant], fontFamily, color: colors[color] }, style]}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
    />
  );
}
