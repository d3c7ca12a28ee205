import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useRefreshControl } from '@/hooks/app/useRefreshControl';
import type { Schemas } from '@/lib/api/types';
import { isAnsweredCorrectly } from '@/lib/quiz/results';
import { GradedQuestionCard } from './GradedQuestionCard';
import { ResultSummary } from './ResultSummary';

type Filter = 'all' | 'wrong' | 'right';

interface ResultListProps {
  result: Schemas['AttemptResult'];
  isOwn: boolean;
  onRefresh(): Promise<unknown>;
}

/** The score, then the questions. Virtualized, since a quiz can have 200. */
export function ResultList({ result, isOwn, onRefresh }: ResultListProps): ReactNode {
  const { t } = useLingui();
  const [filter, setFilter] = useState<Filter>('all');
  const refreshControl = useRefreshControl(onRefresh);

  const allRows = result.questions.map((question, index) => ({
    question,
    questionNumber: index + 1,
  }));
  const rows = {
    all: allRows,
    wrong: allRows.filter(({ question }) => !isAnsweredCorrectly(question)),
    right: allRows.filter(({ question }) => isAnsweredCorrectly(question)),
  };
  const questionCount = rows.all.length;
  const wrongCount = rows.wrong.length;
  const rightCount = rows.right.length;

  return (
    <FlatList
      data={rows[filter]}
      keyExtractor={({ question }) => question.id}
      renderItem={({ item }) => (
        <View className="pt-3">
          <GradedQuestionCard {...item} isOwn={isOwn} />
        </View>
      )}
      ListHeaderComponent={
        <View className="gap-3">
          <ResultSummary result={result} isOwn={isOwn} />
          <SegmentedControl<Filter>
            value={filter}
            onChange={setFilter}
            segments={[
              { value: 'all', label: t`All ${questionCount}` },
              { value: 'wrong', label: t`Wrong ${wrongCount}` },
              { value: 'right', label: t`Right ${rightCount}` },
            ]}
          />
        </View>
      }
      ListEmptyComponent={
        filter === 'wrong' ? (
          <EmptyState icon="trophy-outline" tone="success" title={t`No wrong answers`} />
        ) : (
          <EmptyState icon="school-outline" title={t`No right answers this time`} />
        )
      }
      initialNumToRender={4}
      windowSize={7}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      contentContainerClassName="grow px-4 pb-4"
    />
  );
}
