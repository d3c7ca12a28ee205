import { useLingui } from '@lingui/react/macro';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AttemptResult } from '@/components/quiz/AttemptResult';
import { ResultSkeleton } from '@/components/quiz/ResultSkeleton';
import { UnsentAttempt } from '@/components/quiz/UnsentAttempt';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useStoredAttempt } from '@/hooks/quiz/useStoredAttempts';

export default function QuizResultScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // An attempt stays on the phone until the server has stored it.
  const storedAttempt = useStoredAttempt(id);

  if (storedAttempt === undefined) return <LoadingScreen />;
  if (storedAttempt === null) return <AttemptResult attemptId={id} />;
  if (storedAttempt.status === 'open') return <Redirect href={`/take/${id}`} />;
  return <UnsentAttempt attempt={storedAttempt} />;
}

function LoadingScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen header={<ScreenHeader title={t`Quiz result`} navigation="close" />}>
      <ScreenScrollView>
        <Skeleton>
          <ResultSkeleton />
        </Skeleton>
      </ScreenScrollView>
    </Screen>
  );
}
