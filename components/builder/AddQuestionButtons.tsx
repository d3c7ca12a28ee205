import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { QuizBuilderState } from '@/hooks/builder/useQuizBuilder';
import { MAX_QUESTION_COUNT } from '@/lib/builder/limits';

interface AddQuestionButtonsProps {
  builder: QuizBuilderState;
  onPaste(): void;
}

export function AddQuestionButtons({ builder, onPaste }: AddQuestionButtonsProps): ReactNode {
  const { t } = useLingui();
  const { questions } = builder.form;
  if (questions.length >= MAX_QUESTION_COUNT) {
    return (
      <Notice tone="neutral" message={t`A quiz holds ${MAX_QUESTION_COUNT} questions at most.`} />
    );
  }
  return (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        icon="add"
        label={t`New question`}
        className="shrink grow"
        onPress={() => builder.actions.add(questions.at(-1)?.marks)}
      />
      <Button
        variant="secondary"
        icon="clipboard-outline"
        label={t`Paste questions`}
        className="shrink grow"
        onPress={onPaste}
      />
    </View>
  );
}
