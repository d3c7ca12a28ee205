import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QuizStatusTag } from '@/components/builder/QuizStatusTag';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ScoreTag } from '@/components/ui/ScoreTag';
import { Tag } from '@/components/ui/Tag';
import type { Schemas } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/bidi';
import { formatAttemptCount, formatQuestionCount, formatStudentCount } from '@/lib/format/counts';

interface QuizReportCardProps {
  quiz: Schemas['QuizReport'];
  hasUnsavedChanges: boolean;
}

export function QuizReportCard({ quiz, hasUnsavedChanges }: QuizReportCardProps): ReactNode {
  const { t, i18n } = useLingui();
  const quizPath = `/teacher/quizzes/${quiz.id}`;
  const activity =
    quiz.attemptCount === 0
      ? [t`No attempts yet`]
      : [
          formatStudentCount(i18n, quiz.attemptedStudentCount),
          formatAttemptCount(i18n, quiz.attemptCount),
        ];

  return (
    <Card className="px-4">
      <ListRow
        title={quiz.title}
        subtitle={joinDetails(i18n, [formatQuestionCount(i18n, quiz.questionCount), ...activity])}
        trailing={<ScoreTag percentage={quiz.averagePercentage} />}
        hasChevron
        onPress={() => router.navigate(`${quizPath}/statistics`)}
      />
      <View className="flex-row items-center gap-2 border-t border-border">
        <View className="flex-1 flex-row gap-2">
          <QuizStatusTag isPublished={quiz.published} />
          {hasUnsavedChanges && <Tag tone="warning" label={t`Not saved`} />}
        </View>
        <Button
          variant="link"
          icon="create-outline"
          label={t`Edit quiz`}
          onPress={() => router.navigate(`${quizPath}/edit`)}
        />
      </View>
    </Card>
  );
}
