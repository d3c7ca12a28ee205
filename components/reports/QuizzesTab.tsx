import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { DraftRow } from '@/components/builder/DraftRow';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useCourseDrafts } from '@/hooks/builder/useCourseDrafts';
import type { QuizReportsQuery } from '@/hooks/reports/useReportQueries';
import { QuizReportCard } from './QuizReportCard';

interface QuizzesTabProps {
  courseId: string;
  query: QuizReportsQuery;
  onCreate(): void;
}

export function QuizzesTab({ courseId, query, onCreate }: QuizzesTabProps): ReactNode {
  const { t } = useLingui();
  const drafts = useCourseDrafts(courseId);
  const newQuizDraft = drafts.find((draft) => !draft.quizId);
  return (
    <PagedList
      query={query}
      header={
        newQuizDraft && (
          <Card className="px-4">
            <DraftRow draft={newQuizDraft} onPress={onCreate} />
          </Card>
        )
      }
      renderItem={(quiz) => (
        <QuizReportCard
          quiz={quiz}
          hasUnsavedChanges={drafts.some(({ quizId }) => quizId === quiz.id)}
        />
      )}
      emptyState={
        <EmptyState
          icon="document-text-outline"
          title={t`No quizzes yet`}
          message={t`Write a quiz or paste your questions. It is graded as soon as a student submits.`}
        />
      }
    />
  );
}
