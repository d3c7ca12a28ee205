import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Explanation } from '@/components/quiz/Explanation';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import type { PracticeProps } from './PracticeQuestion';

/** The verdict and explanation sit with the button, so they are seen without scrolling. */
export function PracticeFeedback({ practice, question }: PracticeProps): ReactNode {
  const { t } = useLingui();
  const isAnswered = practice.chosenIndex !== undefined;
  const isCorrect = practice.chosenIndex === question.correctIndex;
  const isLastQuestion = practice.questionIndex === practice.questionCount - 1;
  const color = isCorrect ? 'success' : 'danger';

  return (
    <>
      {isAnswered && (
        <View role="alert" className="gap-1.5 pb-1">
          <View className="flex-row items-center gap-2">
            <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} size={20} color={color} />
            <AppText variant="label" weight="bold" color={color} className="flex-1">
              {isCorrect ? t`That's right!` : t`Not this time`}
            </AppText>
          </View>
          {question.explanation ? (
            <ScrollView className="max-h-28">
              <Explanation text={question.explanation} />
            </ScrollView>
          ) : null}
        </View>
      )}
      <Button
        label={isLastQuestion ? t`Finish the review` : t`Next`}
        isDisabled={!isAnswered}
        onPress={practice.showNextQuestion}
      />
    </>
  );
}
