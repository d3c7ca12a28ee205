import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { NumberCircle } from '@/components/ui/NumberCircle';
import type { QuestionForm } from '@/lib/builder/quiz-form';
import { validateQuestion } from '@/lib/builder/validation';
import { isolateFormulas } from '@/lib/format/user-text';

export const QUESTION_ROW_HEIGHT = 56;

interface QuestionRowProps {
  question: QuestionForm;
  index: number;
  showsErrors: boolean;
  onExpand(key: string): void;
}

/** A collapsed question. Its height is fixed, so the list can scroll to any question. */
export const QuestionRow = memo(function QuestionRow({
  question,
  index,
  showsErrors,
  onExpand,
}: QuestionRowProps): ReactNode {
  const { t, i18n } = useLingui();
  const isInvalid = showsErrors && validateQuestion(i18n, question) !== undefined;
  const text = question.text.trim();
  const summary = text || (question.imageKey ? t`Image question` : t`Empty question`);
  const questionNumber = index + 1;
  return (
    <Pressable
      role="button"
      aria-label={
        isInvalid
          ? t`Question ${questionNumber}, needs fixing: ${summary}`
          : t`Question ${questionNumber}: ${summary}`
      }
      aria-expanded={false}
      onPress={() => onExpand(question.key)}
      className={`flex-row items-center gap-3 rounded-card border bg-surface px-4 active:opacity-70 ${isInvalid ? 'border-danger' : 'border-border'}`}
      style={{ height: QUESTION_ROW_HEIGHT }}
    >
      <NumberCircle value={questionNumber} />
      <AppText color={text ? 'text' : 'textMuted'} numberOfLines={1} className="flex-1">
        {isolateFormulas(summary)}
      </AppText>
      {question.imageKey && <Icon name="image-outline" size={18} color="textMuted" />}
      {isInvalid && <Icon name="alert-circle" size={20} color="danger" />}
      <Icon name="chevron-down" size={18} color="textMuted" />
    </Pressable>
  );
});
