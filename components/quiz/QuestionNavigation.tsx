import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import type { AttemptControls } from '@/hooks/quiz/useAttemptProgress';
import { countAnswered } from '@/lib/quiz/stored-attempts';
import { QuestionGridSheet } from './QuestionGridSheet';
import { SubmitButton } from './SubmitButton';

/** Previous, the grid, and Next, which becomes Submit on the last question. */
export function QuestionNavigation({ controls }: { controls: AttemptControls }): ReactNode {
  const { t } = useLingui();
  const [isGridVisible, setIsGridVisible] = useState(false);
  const { answers, questionIndex, showQuestion } = controls;
  const isLastQuestion = questionIndex === answers.length - 1;
  const unansweredCount = answers.length - countAnswered(answers);
  const hasSkippedQuestion = answers.slice(0, -1).includes(null);

  return (
    <>
      {isLastQuestion && hasSkippedQuestion && (
        <Button
          variant="link"
          icon="alert-circle-outline"
          label={t`${plural(unansweredCount, {
            one: 'Go to the unanswered question',
            other: `Go to the ${unansweredCount} unanswered questions`,
          })}`}
          onPress={() => showQuestion(answers.indexOf(null))}
        />
      )}
      {!isLastQuestion && unansweredCount === 0 && (
        <Button
          variant="link"
          icon="checkmark-circle-outline"
          label={t`All answered. Submit now`}
          onPress={controls.submitAnswers}
        />
      )}
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          label={t`Previous`}
          isDisabled={questionIndex === 0}
          onPress={() => showQuestion(questionIndex - 1)}
          className="shrink"
        />
        <Pressable
          role="button"
          aria-label={t`All questions`}
          onPress={() => setIsGridVisible(true)}
          className="w-[52px] items-center justify-center rounded-control bg-accentSurface active:opacity-70"
        >
          <Icon name="grid-outline" color="accent" />
        </Pressable>
        {isLastQuestion ? (
          <SubmitButton controls={controls} className="shrink grow" />
        ) : (
          <Button
            label={t`Next`}
            onPress={() => showQuestion(questionIndex + 1)}
            className="shrink grow"
          />
        )}
      </View>
      <QuestionGridSheet
        isVisible={isGridVisible}
        onClose={() => setIsGridVisible(false)}
        controls={controls}
      />
    </>
  );
}
