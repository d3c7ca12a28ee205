import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LockedState } from '@/components/courses/LockedState';
import { AttemptHistory } from '@/components/progress/AttemptHistory';
import { QuizIntro, QuizIntroSkeleton } from '@/components/quiz/QuizIntro';
import { StartActions } from '@/components/quiz/StartActions';
import { AppText } from '@/components/ui/AppText';
import { getBlockingError, QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Tag } from '@/components/ui/Tag';
import { useAttemptHistory } from '@/hooks/progress/useProgressQueries';
import { useQuizOverview } from '@/hooks/quiz/useQuizQueries';
import { useStoredAttempts } from '@/hooks/quiz/useStoredAttempts';
import { formatPercentage } from '@/lib/format/numbers';

export default function QuizStartScreen(): ReactNode {
  const { t } = useLingui();
  const { id: quizId } = useLocalSearchParams<{ id: string }>();
  const quizQuery = useQuizOverview(quizId);
  const historyQuery = useAttemptHistory({ quizId });
  const { unsentAttempts } = useStoredAttempts({ quizId });
  const canStart = quizQuery.data?.hasAccess && !getBlockingError(quizQuery);
  // Until it is refreshed, the saved history lacks the attempt that was just submitted.
  const isHistoryCurrent = historyQuery.fetchStatus === 'idle' && historyQuery.isSuccess;
  const best = formatPercentage(quizQuery.data?.bestPercentage ?? null);

  return (
    <Screen
      header={<ScreenHeader title={t`Before you start`} />}
      offlineMessage={t`You need a connection to start a quiz. Once it starts, you can finish without one.`}
      footer={canStart && <StartActions quizId={quizId} />}
    >
      <QueryView query={quizQuery} skeleton={<QuizIntroSkeleton />}>
        {(quiz) =>
          quiz.hasAccess ? (
            <AttemptHistory
              query={historyQuery}
              unsentAttempts={unsentAttempts}
              hasQuizTitles={false}
              header={<QuizIntro quiz={quiz} />}
              titleAccessory={
                quiz.bestPercentage !== null && (
                  <Tag icon="trophy-outline" label={t`Your best: ${best}`} />
                )
              }
              emptyState={
                isHistoryCurrent && (
                  <AppText color="textMuted" isCentered className="py-4">
                    {t`This will be your first attempt. Good luck!`}
                  </AppText>
                )
              }
            />
          ) : (
            <LockedState access={quiz.access} courseId={quiz.courseId} />
          )
        }
      </QueryView>
    </Screen>
  );
}
