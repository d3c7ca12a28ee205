import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { playSelectionHaptic } from '@/lib/haptics';
import { getOptionLetter } from '@/lib/quiz/option-letters';

interface OptionFieldProps {
  index: number;
  text: string;
  isCorrect: boolean;
  error?: string;
  onChange(text: string): void;
  onMarkCorrect(): void;
  /** Absent when the question has its minimum of options. */
  onRemove?(): void;
}

export function OptionField({
  index,
  text,
  isCorrect,
  error,
  onChange,
  onMarkCorrect,
  onRemove,
}: OptionFieldProps): ReactNode {
  const { t, i18n } = useLingui();
  const letter = getOptionLetter(i18n.locale, index);
  const label = t`Option ${letter}`;
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={text}
      onChangeText={onChange}
      error={error}
      borderColor={isCorrect ? 'success' : undefined}
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      leading={
        <Pressable
          role="radio"
          aria-label={t`Option ${letter} is correct`}
          aria-checked={isCorrect}
          onPress={() => {
            playSelectionHaptic();
            onMarkCorrect();
          }}
          className="-me-2 -ms-3 h-11 w-11 items-center justify-center active:opacity-60"
        >
          <Icon
            name={isCorrect ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isCorrect ? 'success' : 'textMuted'}
          />
        </Pressable>
      }
      trailing={
        onRemove && (
          <IconButton
            icon="close"
            variant="plain"
            color="textMuted"
            label={t`Remove option ${letter}`}
            onPress={onRemove}
          />
        )
      }
    />
  );
}
