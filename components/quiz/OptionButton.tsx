import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { NumberCircle } from '@/components/ui/NumberCircle';
import { isolateFormulas } from '@/lib/format/user-text';
import { getOptionLetter } from '@/lib/quiz/option-letters';

const STATE_CLASS_NAMES = {
  idle: 'border-border bg-surface',
  selected: 'border-accent bg-accentSurface',
  correct: 'border-success bg-successSurface',
  incorrect: 'border-danger bg-dangerSurface',
};
export type OptionState = keyof typeof STATE_CLASS_NAMES;

interface OptionButtonProps {
  index: number;
  text: string;
  state: OptionState;
  onPress(): void;
  isDisabled?: boolean;
}

export function OptionButton({
  index,
  text,
  state,
  onPress,
  isDisabled = false,
}: OptionButtonProps): ReactNode {
  const { t, i18n } = useLingui();
  return (
    <Pressable
      role="radio"
      aria-checked={state === 'selected'}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center gap-3 rounded-control border px-3.5 py-2.5 active:opacity-70 ${STATE_CLASS_NAMES[state]}`}
    >
      <NumberCircle value={getOptionLetter(i18n.locale, index)} isFilled={state === 'selected'} />
      <View className="flex-1">
        <AppText variant="label" weight="regular">
          {isolateFormulas(text)}
        </AppText>
        {state === 'correct' && (
          <AppText variant="small" color="success">{t`Correct answer`}</AppText>
        )}
        {state === 'incorrect' && (
          <AppText variant="small" color="danger">{t`Your answer`}</AppText>
        )}
      </View>
      {/* The width is reserved, so choosing an option never rewraps its text. */}
      <View className="w-6 items-center">
        {state === 'selected' && <Icon name="checkmark-circle" color="accent" />}
        {state === 'correct' && <Icon name="checkmark-circle" color="success" />}
        {state === 'incorrect' && <Icon name="close-circle" color="danger" />}
      </View>
    </Pressable>
  );
}
