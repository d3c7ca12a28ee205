import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { OpenAttempt } from '@/components/quiz/OpenAttempt';
import { Screen } from '@/components/ui/Screen';
import { useStoredAttempt } from '@/hooks/quiz/useStoredAttempts';

export default function QuizTakeScreen(): ReactNode {
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>();
  const attempt = useStoredAttempt(attemptId);

  if (attempt?.status === 'open') return <OpenAttempt key={attempt.attemptId} attempt={attempt} />;
  return <Screen>{attempt !== undefined && <Redirect href={`/attempts/${attemptId}`} />}</Screen>;
}
