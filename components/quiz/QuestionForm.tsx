import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import type { Schemas } from '@/lib/api/types';
import { OptionButton, type OptionState } from './OptionButton';
import { QuestionCard } from './QuestionCard';

interface QuestionFormProps {
  question: Schemas['AttemptQuestion'];
  getOptionState(optionIndex: number): OptionState;
  onChoose(optionIndex: number): void;
  isDisabled?: boolean;
  /** Shown under the options. */
  children?: ReactNode;
}

/** A question with its options. Each question starts scrolled to its top. */
export function QuestionForm({
  question,
  getOptionState,
  onChoose,
  isDisabled,
  children,
}: QuestionFormProps): ReactNode {
  return (
    <ScreenScrollView key={question.id}>
      <QuestionCard
        text={question.text}
        imageKey={question.imageKey}
        imageAspectRatio={question.imageAspectRatio}
      />
      <View role="radiogroup" className="gap-3">
        {question.options.map((option, index) => (
          <OptionButton
            key={index}
            index={index}
            text={option}
            state={getOptionState(index)}
            isDisabled={isDisabled}
            onPress={() => onChoose(index)}
          />
        ))}
      </View>
      {children}
    </ScreenScrollView>
  );
}
