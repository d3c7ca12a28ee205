import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { DirectionView } from '@/components/ui/DirectionView';
import { useColors, useThemeName } from '@/hooks/app/useTheme';
import { CODE_LENGTH, updateCode } from '@/lib/accounts/sign-in-code';

// iOS sends no touches to a view whose opacity is below 0.01.
const INVISIBLE_INPUT_STYLE = { opacity: 0.02, color: 'transparent' };

interface CodeFieldProps {
  code: string;
  onChange(code: string): void;
  hasError: boolean;
  isDisabled: boolean;
}

/** One invisible input covers the boxes, so pasting, autofill and screen readers see one field. */
export function CodeField({ code, onChange, hasError, isDisabled }: CodeFieldProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(code.length, CODE_LENGTH - 1);

  function getBorderColor(index: number): string {
    if (hasError) return colors.danger;
    return isFocused && index === activeIndex ? colors.accent : colors.border;
  }

  return (
    <DirectionView direction="ltr">
      <View aria-hidden className={`flex-row gap-2 ${isDisabled ? 'opacity-50' : ''}`}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className="min-h-[60px] flex-1 items-center justify-center rounded-control border bg-surface"
            style={{ borderColor: getBorderColor(index) }}
          >
            <AppText variant="title">{code[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t`Verification code`}
        value={code}
        onChangeText={(text) => onChange(updateCode(code, text))}
        selection={{ start: code.length, end: code.length }}
        readOnly={isDisabled}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        keyboardAppearance={themeName === 'night' ? 'dark' : 'light'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, INVISIBLE_INPUT_STYLE]}
      />
    </DirectionView>
  );
}
