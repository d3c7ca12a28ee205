import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import type { AttemptControls } from '@/hooks/quiz/useAttemptProgress';
import { countAnswered } from '@/lib/quiz/stored-attempts';
import { SubmitButton } from './SubmitButton';

const ANSWERED_CLASS_NAME = 'border-primary bg-primary';
const UNANSWERED_CLASS_NAME = 'border-dashed border-textMuted bg-transparent';

interface QuestionGridSheetProps {
  isVisible: boolean;
  onClose(): void;
  controls: AttemptControls;
}

/** Every question's number, to jump to it. */
export function QuestionGridSheet({
  isVisible,
  onClose,
  controls,
}: QuestionGridSheetProps): ReactNode {
  const { t } = useLingui();
  const answeredCount = countAnswered(controls.answers);
  const unansweredCount = controls.answers.length - answeredCount;

  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} title={t`All questions`}>
      <View className="flex-row flex-wrap gap-x-5">
        <LegendItem className={ANSWERED_CLASS_NAME} label={t`Answered: ${answeredCount}`} />
        <LegendItem className={UNANSWERED_CLASS_NAME} label={t`Unanswered: ${unansweredCount}`} />
      </View>
      <View className="-mx-1 flex-row flex-wrap">
        {controls.answers.map((answer, index) => (
          <GridCell
            key={index}
            questionNumber={index + 1}
            isAnswered={answer !== null}
            isCurrent={index === controls.questionIndex}
            onPress={() => {
              controls.showQuestion(index);
              onClose();
            }}
          />
        ))}
      </View>
      {unansweredCount > 0 && (
        <AppText variant="caption" color="textMuted" isCentered>
          {t`Answer every question to submit.`}
        </AppText>
      )}
      <SubmitButton controls={controls} />
    </BottomSheet>
  );
}

function LegendItem({ className, label }: { className: string; label: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <View className={`h-3.5 w-3.5 rounded border ${className}`} />
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

interface GridCellProps {
  questionNumber: number;
  isAnswered: boolean;
  isCurrent: boolean;
  onPress(): void;
}

function GridCell({ questionNumber, isAnswered, isCurrent, onPress }: GridCellProps): ReactNode {
  const { t } = useLingui();
  return (
    <Pressable
      role="button"
      aria-label={
        isAnswered
          ? t`Question ${questionNumber}, answered`
          : t`Question ${questionNumber}, unanswered`
      }
      aria-selected={isCurrent}
      onPress={() => onPress()}
      className={`w-[19.99%] rounded-[18px] border-2 p-0.5 active:opacity-70 ${isCurrent ? 'border-accent' : 'border-transparent'}`}
    >
      <View
        className={`min-h-12 justify-center rounded-[14px] border ${isAnswered ? ANSWERED_CLASS_NAME : UNANSWERED_CLASS_NAME}`}
      >
        <AppText variant="label" color={isAnswered ? 'onPrimary' : 'text'} isCentered>
          {questionNumber}
        </AppText>
      </View>
    </Pressable>
  );
}
