import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { QuestionImage } from '@/components/quiz/QuestionImage';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { NumberCircle } from '@/components/ui/NumberCircle';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScoreTag } from '@/components/ui/ScoreTag';
import { Tag } from '@/components/ui/Tag';
import type { Schemas } from '@/lib/api/types';
import { formatCount, formatPercentage } from '@/lib/format/numbers';
import { isolateFormulas } from '@/lib/format/user-text';
import { getStoredImageSource } from '@/lib/images';

interface QuestionStatisticsCardProps {
  question: Schemas['QuestionStatistics'];
  position: number;
}

export const QuestionStatisticsCard = memo(function QuestionStatisticsCard({
  question,
  position,
}: QuestionStatisticsCardProps): ReactNode {
  const { t } = useLingui();
  const { unanswered, removedOptions } = question;
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <NumberCircle value={position} />
        <View className="flex-1 items-end">
          <AppText variant="caption" color="textMuted">
            {question.studentCount === 0 ? t`Not in any first attempt yet` : t`Answered correctly`}
          </AppText>
        </View>
        <ScoreTag percentage={question.correctPercentage} />
      </View>
      {question.text ? <AppText weight="semibold">{isolateFormulas(question.text)}</AppText> : null}
      {question.imageKey && <QuestionImage source={getStoredImageSource(question.imageKey)} />}
      {question.options.map((option, index) => (
        <AnswerShare key={index} {...option} isCorrect={index === question.correctIndex} />
      ))}
      {unanswered.studentCount > 0 && <AnswerShare text={t`Left unanswered`} {...unanswered} />}
      {removedOptions.studentCount > 0 && (
        <AnswerShare text={t`Options you removed`} {...removedOptions} />
      )}
    </Card>
  );
});

interface AnswerShareProps {
  text: string;
  studentCount: number;
  percentage: number;
  isCorrect?: boolean;
}

function AnswerShare({
  text,
  studentCount,
  percentage,
  isCorrect = false,
}: AnswerShareProps): ReactNode {
  const { t } = useLingui();
  const color = isCorrect ? 'success' : 'text';
  return (
    <View accessible className="gap-1">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <AppText variant="caption" color={color} className="max-w-full">
            {isolateFormulas(text)}
          </AppText>
          {isCorrect && <Tag tone="success" icon="checkmark" label={t`Correct answer`} />}
        </View>
        <AppText variant="small" color="textMuted">{`(${formatCount(studentCount)})`}</AppText>
        <AppText variant="caption" weight="semibold" color={color}>
          {formatPercentage(percentage)}
        </AppText>
      </View>
      <ProgressBar percentage={percentage} color={isCorrect ? 'success' : 'textMuted'} />
    </View>
  );
}
