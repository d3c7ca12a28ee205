import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useColors } from '@/hooks/app/useTheme';
import { fontFamilies, MAX_FONT_SCALE } from '@/lib/theme/tokens';
import { extractDigits } from '@/lib/typed-input';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

/** A whole number that can be stepped or typed, in Arabic or Western digits. */
export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  // Text below `min`, such as an emptied field, is shown until editing ends.
  const [incompleteText, setIncompleteText] = useState<string | null>(null);

  function changeValue(nextValue: number): void {
    setIncompleteText(null);
    onChange(Math.min(max, Math.max(min, nextValue)));
  }

  function handleChangeText(text: string): void {
    const digits = extractDigits(text);
    changeValue(Number(digits));
    if (digits === '' || Number(digits) < min) setIncompleteText(digits);
  }

  return (
    <View className="flex-row items-center gap-1">
      <AppText weight="semibold" className="flex-1">
        {label}
      </AppText>
      <IconButton
        icon="remove"
        label={t`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <TextInput
        aria-label={label}
        value={incompleteText ?? String(value)}
        onChangeText={handleChangeText}
        onBlur={() => setIncompleteText(null)}
        keyboardType="number-pad"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="min-h-11 w-14 p-0"
        style={{
          color: colors.text,
          fontFamily: fontFamilies.bold,
          fontSize: 18,
          textAlign: 'center',
        }}
      />
      <IconButton
        icon="add"
        label={t`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}
