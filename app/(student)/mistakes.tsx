import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PracticeFeedback } from '@/components/progress/PracticeFeedback';
import { PracticeQuestion } from '@/components/progress/PracticeQuestion';
import { PracticeSummary } from '@/components/progress/PracticeSummary';
import { QuestionSkeleton } from '@/components/quiz/QuestionSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePractice } from '@/hooks/progress/usePractice';
import { useIncorrectAnswers } from '@/hooks/progress/useProgressQueries';
import { goBack } from '@/lib/navigation';

export default function MistakesScreen(): ReactNode {
  const { t } = useLingui();
  const { courseId } = useLocalSearchParams<{ courseId?: string }>();
  const query = useIncorrectAnswers(courseId);
  const practice = usePractice(query);
  const { question } = practice;

  function renderContent(): ReactNode {
    if (question) return <PracticeQuestion practice={practice} question={question} />;
    if (query.isFetching && (query.hasNextPage || practice.questionIndex === 0)) {
      return (
        <ScreenScrollView>
          <Skeleton>
            <QuestionSkeleton />
          </Skeleton>
        </ScreenScrollView>
      );
    }
    if (practice.questionIndex > 0) return <PracticeSummary practice={practice} />;
    return (
      <EmptyState
        icon="trophy-outline"
        tone="success"
        title={t`No mistakes to review`}
        message={t`Questions that you miss in a quiz appear here for practice.`}
        action={{ label: t`Go back`, onPress: goBack }}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t`Review your mistakes`} navigation="close" />}
      footer={question && <PracticeFeedback practice={practice} question={question} />}
    >
      <QueryView query={query} skeleton={<QuestionSkeleton />}>
        {renderContent}
      </QueryView>
    </Screen>
  );
}
