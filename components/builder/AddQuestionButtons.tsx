import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { QuizBuilderState } from '@/hooks/builder/useQuizBuilder';
import { MAX_QUESTION_COUNT } from '@/lib/builder/limits';
import { isQuestionBlank } from '@/lib/builder/quiz-form';
import { PasteSheet } from './PasteSheet';

export function AddQuestionButtons({ builder }: { builder: QuizBuilderState }): ReactNode {
  const { t } = useLingui();
  const [isPasting, setIsPasting] = useState(false);
  const { questions } = builder.form;
  const writtenCount = questions.filter((question) => !isQuestionBlank(question)).length;

  return (
    <View>
      {questions.length >= MAX_QUESTION_COUNT ? (
        <Notice tone="neutral" message={t`A quiz holds ${MAX_QUESTION_COUNT} questions at most.`} />
      ) : (
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            icon="add"
            label={t`New question`}
            className="grow"
            onPress={() => builder.actions.add(questions.at(-1)?.marks)}
          />
          <Button
            variant="secondary"
            icon="clipboard-outline"
            label={t`Paste questions`}
            className="shrink grow"
            onPress={() => setIsPasting(true)}
          />
        </View>
      )}
      <PasteSheet
        isVisible={isPasting}
        onClose={() => setIsPasting(false)}
        capacity={MAX_QUESTION_COUNT - writtenCount}
        onAdd={builder.actions.append}
      />
    </View>
  );
}
