import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Tag } from '@/components/ui/Tag';
import { useAttemptProgress } from '@/hooks/quiz/useAttemptProgress';
import { formatMarkCount } from '@/lib/format/counts';
import type { StoredAttempt } from '@/lib/quiz/stored-attempts';
import { QuestionForm } from './QuestionForm';
import { QuestionNavigation } from './QuestionNavigation';
import { QuestionSteps } from './QuestionSteps';
import { QuizTimer } from './QuizTimer';

/** Quiz Take: one question at a time. */
export function OpenAttempt({ attempt }: { attempt: StoredAttempt }): ReactNode {
  const { t, i18n } = useLingui();
  const controls = useAttemptProgress(attempt);
  const { answers, questionIndex } = controls;
  const question = attempt.questions[questionIndex];
  const isTimed = attempt.deadlineAt !== null;
  if (!question) return null;

  return (
    <Screen
      header={
        <ScreenHeader title={attempt.quizTitle} navigation="close">
          {isTimed && <QuizTimer attemptId={attempt.attemptId} hasAlert />}
        </ScreenHeader>
      }
      offlineMessage={t`No connection. Carry on: we'll send your answers when it returns.`}
      footer={<QuestionNavigation controls={controls} />}
    >
      <QuestionSteps
        questionIndex={questionIndex}
        answeredFlags={answers.map((answer) => answer !== null)}
      >
        <Tag label={formatMarkCount(i18n, question.marks)} />
      </QuestionSteps>
      <QuestionForm
        question={question}
        getOptionState={(index) => (answers[questionIndex] === index ? 'selected' : 'idle')}
        onChoose={controls.chooseOption}
      >
        <View className="flex-row items-center justify-center gap-1.5">
          <Icon name="checkmark-done-outline" size={16} color="textMuted" />
          <AppText variant="caption" color="textMuted" className="shrink">
            {t`Your answers are saved on this device`}
          </AppText>
        </View>
      </QuestionForm>
      <LeaveGuard
        isActive
        isDestructive={false}
        title={t`Leave the quiz?`}
        message={
          isTimed
            ? t`Your answers are saved, but the timer keeps running. When it ends, they are submitted as they are.`
            : t`Your answers are saved. You can continue from Home or from the course.`
        }
      />
    </Screen>
  );
}
