import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { ScoreTag } from '@/components/ui/ScoreTag';
import { useIsNarrow } from '@/hooks/app/useIsNarrow';
import { useUser } from '@/hooks/app/useUser';
import type { Schemas } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/bidi';
import { formatDay } from '@/lib/format/dates';
import { formatFraction } from '@/lib/format/numbers';

interface AttemptRowProps {
  attempt: Schemas['AttemptSummary'] | Schemas['ScorePoint'];
  /** False where the screen already names the quiz. */
  hasQuizTitle?: boolean;
}

/** A submitted attempt, which opens its result. */
export function AttemptRow({ attempt, hasQuizTitle = true }: AttemptRowProps): ReactNode {
  const { t, i18n } = useLingui();
  const isNarrow = useIsNarrow();
  const isTeacher = useUser()?.role === 'teacher';
  const { attemptNumber } = attempt;
  const numberText = t`Attempt ${attemptNumber}`;

  return (
    <ListRow
      title={hasQuizTitle ? attempt.quizTitle : numberText}
      subtitle={joinDetails(i18n, [
        formatDay(i18n, attempt.submittedAt),
        hasQuizTitle && numberText,
        isTeacher && 'isLate' in attempt && attempt.isLate && t`Arrived late`,
      ])}
      trailing={
        <View className={`items-center ${isNarrow ? 'flex-col-reverse' : 'flex-row gap-3'}`}>
          {'score' in attempt && (
            <AppText variant="caption" color="textMuted">
              {formatFraction(attempt.score, attempt.maxScore)}
            </AppText>
          )}
          <ScoreTag percentage={attempt.percentage} />
        </View>
      }
      hasChevron
      onPress={() => router.navigate(`/attempts/${attempt.id}`)}
    />
  );
}
