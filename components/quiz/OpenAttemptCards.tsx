import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { type AttemptFilter, useStoredAttempts } from '@/hooks/quiz/useStoredAttempts';
import { countAnswered, type StoredAttempt } from '@/lib/quiz/stored-attempts';
import { QuizTimer } from './QuizTimer';

/** Offers to continue each open attempt. It renders nothing when there is none. */
export function OpenAttemptCards(filter: AttemptFilter): ReactNode {
  const { openAttempts } = useStoredAttempts(filter);
  return openAttempts.map((attempt) => (
    <OpenAttemptCard key={attempt.attemptId} attempt={attempt} />
  ));
}

function OpenAttemptCard({ attempt }: { attempt: StoredAttempt }): ReactNode {
  const { t } = useLingui();
  const answeredCount = countAnswered(attempt.answers);
  const questionCount = attempt.questions.length;
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/take/${attempt.attemptId}`)}
      className="gap-3 rounded-card border border-accent bg-surface p-4 active:opacity-70"
    >
      <View className="flex-row items-center gap-3">
        <IconCircle icon="create" tone="primary" />
        <View className="flex-1">
          <AppText variant="caption" color="accent">{t`Continue your quiz`}</AppText>
          <AppText variant="label" numberOfLines={1}>
            {attempt.quizTitle}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t`${answeredCount} of ${questionCount} answered`}
          </AppText>
        </View>
        {attempt.deadlineAt ? (
          <QuizTimer attemptId={attempt.attemptId} />
        ) : (
          <Icon name="chevron-forward" size={18} color="textMuted" />
        )}
      </View>
      <ProgressBar percentage={(100 * answeredCount) / questionCount} />
    </Pressable>
  );
}
