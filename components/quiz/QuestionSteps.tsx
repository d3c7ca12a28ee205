import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';

/** With more questions, the segments would be too thin to tell apart. */
const MAX_SEGMENT_COUNT = 20;

interface QuestionStepsProps {
  questionIndex: number;
  /** For each question, whether it has an answer. */
  answeredFlags: boolean[];
  /** Shown at the end of the "Question 4 of 10" line. */
  children: ReactNode;
}

export function QuestionSteps({
  questionIndex,
  answeredFlags,
  children,
}: QuestionStepsProps): ReactNode {
  const { t } = useLingui();
  const questionNumber = questionIndex + 1;
  const questionCount = answeredFlags.length;

  function getSegmentClassName(index: number): string {
    if (index === questionIndex) return 'bg-accent';
    return answeredFlags[index] ? 'bg-primary' : 'bg-track';
  }

  return (
    <View className="gap-3 px-4 pb-3 pt-1">
      {questionCount > MAX_SEGMENT_COUNT ? (
        <ProgressBar percentage={(100 * answeredFlags.filter(Boolean).length) / questionCount} />
      ) : (
        <View aria-hidden className="flex-row items-center gap-1">
          {answeredFlags.map((_, index) => (
            <View
              key={index}
              className={`flex-1 rounded-full ${index === questionIndex ? 'h-2' : 'h-1.5'} ${getSegmentClassName(index)}`}
            />
          ))}
        </View>
      )}
      <View className="flex-row items-center justify-between gap-3">
        <AppText variant="caption" color="textMuted" aria-live="polite" className="shrink-0">
          {t`Question ${questionNumber} of ${questionCount}`}
        </AppText>
        {children}
      </View>
    </View>
  );
}
