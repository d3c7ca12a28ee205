import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useRefreshControl } from '@/hooks/app/useRefreshControl';
import { invalidateQueryGroups } from '@/lib/api/query-client';
import type { Schemas } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/bidi';
import { formatStudentCount } from '@/lib/format/counts';
import { formatCount } from '@/lib/format/numbers';
import { AverageTiles } from './AverageTiles';
import { DistributionChart } from './DistributionChart';
import { QuestionStatisticsCard } from './QuestionStatisticsCard';

/** A quiz's averages, score distribution and answers to each question. */
export function QuizResults({ statistics }: { statistics: Schemas['QuizStatistics'] }): ReactNode {
  const { t, i18n } = useLingui();
  const refreshControl = useRefreshControl(() => invalidateQueryGroups('reports'));
  const [isHardestFirst, setIsHardestFirst] = useState(false);
  const hasAttempts = statistics.attemptCount > 0;
  const lateCount = formatCount(statistics.lateAttemptCount);

  const rows = statistics.questions.map((question, index) => ({ question, position: index + 1 }));
  if (isHardestFirst) {
    rows.sort(
      (a, b) => (a.question.correctPercentage ?? 101) - (b.question.correctPercentage ?? 101),
    );
  }

  const header = (
    <View className="gap-3">
      <AverageTiles report={statistics} />
      <Card>
        <View>
          <AppText role="heading" variant="label">{t`Score distribution`}</AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails(i18n, [
              t`First attempts only`,
              formatStudentCount(i18n, statistics.attemptedStudentCount),
            ])}
          </AppText>
        </View>
        <DistributionChart ranges={statistics.distribution} />
      </Card>
      {statistics.lateAttemptCount > 0 && (
        <Notice
          tone="warning"
          icon="time-outline"
          message={t`Attempts that arrived late: ${lateCount}. They are counted, and marked in the exported file.`}
        />
      )}
      <SectionTitle title={t`Questions`}>
        <Chip
          icon="swap-vertical"
          label={t`Hardest first`}
          isSelected={isHardestFirst}
          onPress={() => setIsHardestFirst(!isHardestFirst)}
        />
      </SectionTitle>
    </View>
  );

  return (
    <FlatList
      data={hasAttempts ? rows : []}
      keyExtractor={({ question }) => question.id}
      renderItem={({ item }) => <QuestionStatisticsCard {...item} />}
      ListHeaderComponent={hasAttempts ? header : null}
      ListEmptyComponent={
        <EmptyState
          icon="stats-chart-outline"
          title={t`No attempts yet`}
          message={
            statistics.published
              ? t`The results appear here when the first student submits.`
              : t`This quiz is a draft. Publish it so your students can take it.`
          }
          action={{
            label: t`Edit quiz`,
            onPress: () => router.navigate(`/teacher/quizzes/${statistics.id}/edit`),
          }}
        />
      }
      refreshControl={refreshControl}
      initialNumToRender={4}
      showsVerticalScrollIndicator={false}
      contentContainerClassName="grow gap-3 px-4 pb-4"
    />
  );
}
