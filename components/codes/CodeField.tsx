import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { TextField } from '@/components/ui/TextField';
import { CODE_LENGTH, formatCode, parseCodeInput } from '@/lib/codes/code-text';
import { fontFamilies } from '@/lib/theme/tokens';

interface CodeFieldProps {
  code: string;
  error: string | undefined;
  onChange(code: string): void;
  onSubmit(): void;
}

/** It has no maxLength, which would cut a pasted message before its code is found. */
export function CodeField({ code, error, onChange, onSubmit }: CodeFieldProps): ReactNode {
  const { t } = useLingui();
  return (
    <TextField
      label={t`Subscription code`}
      isLtr
      placeholder={formatCode('X'.repeat(CODE_LENGTH))}
      value={formatCode(code)}
      error={error}
      onChangeText={(text) => onChange(parseCodeInput(text))}
      onSubmitEditing={onSubmit}
      // Both types open a Latin keyboard without suggestions on a phone set to Arabic.
      keyboardType={Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      maxFontSizeMultiplier={1.2}
      style={{ fontFamily: fontFamilies.bold, fontSize: 24, letterSpacing: 2, textAlign: 'center' }}
    />
  );
}
