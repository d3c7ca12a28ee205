import type { ReactNode } from 'react';
import { DraftCard } from '@/components/builder/DraftCard';
import { NoQuizzesState } from '@/components/builder/NoQuizzesState';
import { PagedList } from '@/components/ui/PagedList';
import { useCourseDrafts } from '@/hooks/builder/useCourseDrafts';
import type { QuizReportsQuery } from '@/hooks/reports/useReportQueries';
import { openNewQuiz } from '@/lib/editor/navigation';
import { QuizReportCard } from './QuizReportCard';

interface QuizzesTabProps {
  courseId: string;
  query: QuizReportsQuery;
}

export function QuizzesTab({ courseId, query }: QuizzesTabProps): ReactNode {
  const { newQuizDraft, hasDraft } = useCourseDrafts(courseId);
  return (
    <PagedList
      query={query}
      header={
        newQuizDraft && <DraftCard draft={newQuizDraft} onPress={() => openNewQuiz(courseId)} />
      }
      renderItem={(quiz) => <QuizReportCard quiz={quiz} hasUnsavedChanges={hasDraft(quiz.id)} />}
      emptyState={!newQuizDraft && <NoQuizzesState />}
    />
  );
}
