import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BuilderPlaceholder } from '@/components/builder/BuilderPlaceholder';
import { QuizBuilder } from '@/components/builder/QuizBuilder';
import { getBlockingError } from '@/components/ui/QueryView';
import { useEditableQuiz } from '@/hooks/builder/useEditableQuiz';

export default function EditQuizScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEditableQuiz(id);
  if (!query.data || getBlockingError(query)) {
    return <BuilderPlaceholder title={t`Edit quiz`} query={query} />;
  }
  return <QuizBuilder courseId={query.data.courseId} quiz={query.data} />;
}
