import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useColors } from '@/hooks/app/useTheme';
import type { Schemas } from '@/lib/api/types';
import { formatFraction } from '@/lib/format/numbers';
import { isolateFormulas } from '@/lib/format/user-text';
import { getStoredImageSource } from '@/lib/images';
import { isAnsweredCorrectly } from '@/lib/quiz/results';
import { type Tone, toneColors } from '@/lib/theme/tones';
import { Explanation } from './Explanation';
import { QuestionImage } from './QuestionImage';

interface GradedQuestionCardProps {
  question: Schemas['GradedQuestion'];
  questionNumber: number;
  /** False when a teacher reads a student's attempt. */
  isOwn: boolean;
}

export const GradedQuestionCard = memo(function GradedQuestionCard({
  question,
  questionNumber,
  isOwn,
}: GradedQuestionCardProps): ReactNode {
  const { t } = useLingui();
  const { options, chosenIndex, correctIndex, marks } = question;
  const isCorrect = isAnsweredCorrectly(question);
  const color = isCorrect ? 'success' : 'danger';
  const chosenLabel = isOwn ? t`Your answer` : t`Student's answer`;

  return (
    <Card className="gap-2 p-4">
      <View className="flex-row items-center gap-2">
        <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} color={color} />
        <AppText role="heading" weight="bold">{t`Question ${questionNumber}`}</AppText>
        <AppText variant="caption" color={color} className="flex-1">
          {isCorrect
            ? t({ message: 'Right', context: 'answer' })
            : t({ message: 'Wrong', context: 'answer' })}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatFraction(isCorrect ? marks : 0, marks)}
        </AppText>
      </View>
      {question.text ? <AppText>{isolateFormulas(question.text)}</AppText> : null}
      {question.imageKey ? (
        <QuestionImage
          source={getStoredImageSource(question.imageKey)}
          aspectRatio={question.imageAspectRatio}
        />
      ) : null}
      {chosenIndex === null && <AnswerLine icon="remove" tone="neutral" text={t`Not answered`} />}
      {chosenIndex !== null && !isCorrect && (
        <AnswerLine icon="close" tone="danger" text={options[chosenIndex]} label={chosenLabel} />
      )}
      <AnswerLine
        icon="checkmark"
        tone="success"
        text={options[correctIndex]}
        label={isCorrect ? chosenLabel : t`Correct answer`}
      />
      {question.explanation ? <Explanation text={question.explanation} /> : null}
    </Card>
  );
});

interface AnswerLineProps {
  icon: IconName;
  tone: Tone;
  text: string | undefined;
  label?: string;
}

function AnswerLine({ icon, tone, text = '', label }: AnswerLineProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      accessible
      className="min-h-10 flex-row items-center gap-2 rounded-xl px-3 py-2"
      style={{ backgroundColor: colors[background] }}
    >
      <Icon name={icon} size={18} color={foreground} />
      <AppText
        weight={tone === 'success' ? 'semibold' : 'regular'}
        color={foreground}
        className="flex-1"
      >
        {isolateFormulas(text)}
      </AppText>
      {label ? (
        <AppText variant="small" color={foreground} className="max-w-[40%]">
          {label}
        </AppText>
      ) : null}
    </View>
  );
}
