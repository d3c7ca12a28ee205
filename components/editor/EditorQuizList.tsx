import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { DraftCard } from '@/components/builder/DraftCard';
import { NoQuizzesState } from '@/components/builder/NoQuizzesState';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { useRefreshControl } from '@/hooks/app/useRefreshControl';
import { useCourseDrafts } from '@/hooks/builder/useCourseDrafts';
import type { Schemas } from '@/lib/api/types';
import { openNewQuiz } from '@/lib/editor/navigation';
import { joinDetails } from '@/lib/format/bidi';
import { formatMarkCount, formatQuestionCount } from '@/lib/format/counts';
import { formatDuration } from '@/lib/format/dates';
import type { EditorListProps } from './EditorLectureList';

export function EditorQuizList({ course, header, onRefresh }: EditorListProps): ReactNode {
  const { newQuizDraft, hasDraft } = useCourseDrafts(course.id);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlatList
      data={course.quizzes}
      keyExtractor={(quiz) => quiz.id}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === course.quizzes.length - 1}>
          <EditorQuizRow quiz={item} hasUnsavedChanges={hasDraft(item.id)} />
        </GroupedRow>
      )}
      ListHeaderComponent={
        <>
          {header}
          {newQuizDraft && (
            <View className="pb-3">
              <DraftCard draft={newQuizDraft} onPress={() => openNewQuiz(course.id)} />
            </View>
          )}
        </>
      }
      ListEmptyComponent={newQuizDraft ? null : <NoQuizzesState />}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      contentContainerClassName="grow px-4 pb-4"
    />
  );
}

interface EditorQuizRowProps {
  quiz: Schemas['CourseQuiz'];
  hasUnsavedChanges: boolean;
}

function EditorQuizRow({ quiz, hasUnsavedChanges }: EditorQuizRowProps): ReactNode {
  const { t, i18n } = useLingui();
  const { id, title, timeLimitSec } = quiz;
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <ListRow
          title={title}
          subtitle={joinDetails(i18n, [
            formatQuestionCount(i18n, quiz.questionCount),
            formatMarkCount(i18n, quiz.maxScore),
            timeLimitSec !== null && formatDuration(i18n, timeLimitSec),
          ])}
          trailing={
            hasUnsavedChanges ? (
              <Tag label={t`Not saved`} tone="warning" />
            ) : (
              !quiz.published && <Tag label={t`Draft`} tone="neutral" />
            )
          }
          onPress={() => router.navigate(`/teacher/quizzes/${id}/edit`)}
        />
      </View>
      {quiz.published && (
        <IconButton
          icon="stats-chart-outline"
          label={t`Statistics for ${title}`}
          color="accent"
          onPress={() => router.navigate(`/teacher/quizzes/${id}/statistics`)}
        />
      )}
    </View>
  );
}
