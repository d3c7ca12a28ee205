import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { ScoreTag } from '@/components/ui/ScoreTag';
import type { Schemas } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/bidi';
import { formatAttemptCount, formatMarkCount, formatQuestionCount } from '@/lib/format/counts';
import { formatDuration } from '@/lib/format/dates';
import { StatusIcon } from './StatusIcon';

interface CourseQuizRowProps {
  quiz: Schemas['CourseQuiz'];
  isLocked: boolean;
  onPress(): void;
}

export function CourseQuizRow({ quiz, isLocked, onPress }: CourseQuizRowProps): ReactNode {
  const { i18n } = useLingui();
  const isAttempted = quiz.attemptCount > 0;
  return (
    <ListRow
      title={quiz.title}
      subtitle={joinDetails(i18n, [
        formatQuestionCount(i18n, quiz.questionCount),
        isAttempted
          ? formatAttemptCount(i18n, quiz.attemptCount)
          : formatMarkCount(i18n, quiz.maxScore),
        quiz.timeLimitSec !== null && formatDuration(i18n, quiz.timeLimitSec),
      ])}
      leading={<IconCircle icon="clipboard-outline" size={40} />}
      trailing={
        <>
          {isAttempted && <ScoreTag percentage={quiz.bestPercentage} />}
          {isLocked && <StatusIcon status="locked" />}
        </>
      }
      hasChevron={!isLocked && !isAttempted}
      onPress={onPress}
    />
  );
}
