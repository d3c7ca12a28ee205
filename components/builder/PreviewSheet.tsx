import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { OptionButton, type OptionState } from '@/components/quiz/OptionButton';
import { QuestionCard } from '@/components/quiz/QuestionCard';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tag } from '@/components/ui/Tag';
import type { QuestionForm } from '@/lib/builder/quiz-form';
import { formatMarkCount } from '@/lib/format/counts';
import { isolateFormulas } from '@/lib/format/user-text';

interface PreviewSheetProps {
  isVisible: boolean;
  onClose(): void;
  questions: QuestionForm[];
}

/** The quiz as a student sees it. Choosing an option shows the answer key. */
export function PreviewSheet({ questions, ...sheetProps }: PreviewSheetProps): ReactNode {
  const { t, i18n } = useLingui();
  const [index, setIndex] = useState(0);
  const question = questions[index];
  const questionNumber = index + 1;
  const questionCount = questions.length;
  const isLast = questionNumber === questionCount;

  return (
    <BottomSheet {...sheetProps} onClosed={() => setIndex(0)} hasOwnScrolling>
      <SectionTitle title={t`Student preview`}>
        <IconButton icon="close" label={t`Close the preview`} onPress={sheetProps.onClose} />
      </SectionTitle>
      <View className="flex-row items-center justify-between gap-3">
        <AppText
          variant="caption"
          color="textMuted"
        >{t`Question ${questionNumber} of ${questionCount}`}</AppText>
        {question && <Tag label={formatMarkCount(i18n, question.marks)} />}
      </View>
      {question && <PreviewQuestion key={question.key} question={question} />}
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          label={t`Previous`}
          className="shrink"
          isDisabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <Button
          className="shrink grow"
          label={isLast ? t`Done` : t`Next`}
          onPress={isLast ? sheetProps.onClose : () => setIndex(index + 1)}
        />
      </View>
    </BottomSheet>
  );
}

function PreviewQuestion({ question }: { question: QuestionForm }): ReactNode {
  const { t } = useLingui();
  const [chosenIndex, setChosenIndex] = useState<number>();
  const hasAnswered = chosenIndex !== undefined;

  function getOptionState(index: number): OptionState {
    if (hasAnswered && index === question.correctIndex) return 'correct';
    if (index !== chosenIndex) return 'idle';
    return question.correctIndex === null ? 'selected' : 'incorrect';
  }

  return (
    <ScrollView className="flex-1" contentContainerClassName="gap-2.5">
      <QuestionCard
        text={question.text || (question.imageKey ? null : t`Empty question`)}
        imageKey={question.imageKey}
      />
      {question.options.map((text, index) => (
        <OptionButton
          key={index}
          index={index}
          text={text}
          state={getOptionState(index)}
          onPress={() => setChosenIndex(index)}
        />
      ))}
      {hasAnswered && question.explanation !== '' && (
        <Notice tone="accent" icon="bulb-outline" message={isolateFormulas(question.explanation)} />
      )}
      {hasAnswered && (
        <AppText
          variant="caption"
          color="textMuted"
          isCentered
        >{t`Students see the correct answers only after they submit.`}</AppText>
      )}
    </ScrollView>
  );
}
