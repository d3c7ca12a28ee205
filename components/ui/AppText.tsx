import type { ReactNode } from 'react';
import { Text, type TextProps, useWindowDimensions } from 'react-native';
import { useColors } from '@/hooks/app/useTheme';
import { type ColorToken, fontFamilies, MAX_FONT_SCALE, textStyles } from '@/lib/theme/tokens';

interface AppTextProps extends TextProps {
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
  allowFontScaling = true,
  maxFontSizeMultiplier,
  className = '',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { fontSize, lineHeight, fontFamily } = textStyles[variant];
  // Android's own scaling caps the font size but not the line height, and from Android 14 it
  // enlarges the two by different factors, which clips Arabic letters.
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? MAX_FONT_SCALE) : 1;
  const textStyle = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    fontFamily: weight ? fontFamilies[weight] : fontFamily,
    color: colors[color],
  };
  return (
    <Text
      // On a phone, `left` means the start of the layout direction.
      className={`${isCentered ? 'text-center' : 'text-left'} ${className}`}
      style={[textStyle, style]}
      allowFontScaling={false}
      {...textProps}
    />
  );
}
