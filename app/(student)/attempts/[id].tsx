import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AttemptResult } from '@/components/quiz/AttemptResult';
import { UnsentAttempt } from '@/components/quiz/UnsentAttempt';
import { Screen } from '@/components/ui/Screen';
import { useStoredAttempt } from '@/hooks/quiz/useStoredAttempts';

export default function QuizResultScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // An attempt stays on the phone until the server has stored it.
  const storedAttempt = useStoredAttempt(id);

  if (storedAttempt === undefined) return <Screen>{null}</Screen>;
  if (storedAttempt === null) return <AttemptResult attemptId={id} />;
  if (storedAttempt.status === 'open') return <Redirect href={`/take/${id}`} />;
  return <UnsentAttempt attempt={storedAttempt} />;
}
