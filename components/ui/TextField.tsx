import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useDirection } from '@/hooks/app/useDirection';
import { useErrorAnnouncement } from '@/hooks/app/useErrorAnnouncement';
import { useColors, useThemeName } from '@/hooks/app/useTheme';
import { type ColorToken, fontFamilies, MAX_FONT_SCALE } from '@/lib/theme/tokens';
import { AppText } from './AppText';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Gives the label to screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Marks the border when the caller shows the error elsewhere. */
  hasError?: boolean;
  borderColor?: ColorToken;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** For phone numbers and codes, which stay left-to-right in Arabic. */
  isLtr?: boolean;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  hasError = Boolean(error),
  borderColor,
  leading,
  trailing,
  isLtr = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const themeName = useThemeName();
  const isRtl = useDirection() === 'rtl' && !isLtr;
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = colors[borderColor ?? (isFocused ? 'accent' : 'border')];
  useErrorAnnouncement(error);

  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <AppText variant="caption" weight="semibold" color="textMuted">
          {label}
        </AppText>
      )}
      <View
        className={`min-h-[50px] flex-row items-center gap-2 rounded-control border bg-surface ps-4 ${trailing ? 'pe-1' : 'pe-4'}`}
        style={{ borderColor: hasError ? colors.danger : idleBorderColor }}
      >
        {leading}
        <TextInput
          aria-label={label}
          className="min-w-0 flex-1 py-3"
          // Unlike Text, TextInput takes a physical alignment.
          style={[
            {
              color: colors.text,
              fontFamily: fontFamilies.regular,
              fontSize: 16,
              textAlign: isRtl ? 'right' : 'left',
              textAlignVertical: inputProps.multiline ? 'top' : 'center',
              writingDirection: isLtr ? 'ltr' : undefined,
            },
            style,
          ]}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          keyboardAppearance={themeName === 'night' ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {error || hint ? (
        <AppText
          variant="caption"
          color={error ? 'danger' : 'textMuted'}
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}
