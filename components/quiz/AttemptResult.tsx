import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useUser } from '@/hooks/app/useUser';
import { useAttemptResult } from '@/hooks/quiz/useQuizQueries';
import { ResultList } from './ResultList';
import { ResultSkeleton } from './ResultSkeleton';

/** Quiz Result, for the student who submitted the attempt and for their teacher. */
export function AttemptResult({ attemptId }: { attemptId: string }): ReactNode {
  const { t } = useLingui();
  const user = useUser();
  const query = useAttemptResult(attemptId);
  const isOwn = query.data !== undefined && query.data.studentId === user?.id;
  const retakeQuizId = isOwn && query.data.isQuizAvailable ? query.data.quizId : null;
  const hasProgressLink = isOwn && user?.role === 'student';

  return (
    <Screen
      header={
        <ScreenHeader title={t`Quiz result`} subtitle={query.data?.quizTitle} navigation="close" />
      }
      footer={
        (retakeQuizId || hasProgressLink) && (
          <View className="flex-row gap-2">
            {retakeQuizId ? (
              <Button
                icon="refresh"
                label={t`Retake`}
                onPress={() => router.dismissTo(`/quizzes/${retakeQuizId}`)}
                className="grow basis-2/5"
              />
            ) : null}
            {hasProgressLink && (
              <Button
                variant="secondary"
                label={t`My Progress`}
                onPress={() => router.dismissTo('/progress')}
                className="grow basis-1/3"
              />
            )}
          </View>
        )
      }
    >
      <QueryView query={query} skeleton={<ResultSkeleton />}>
        {(result) => <ResultList result={result} isOwn={isOwn} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
