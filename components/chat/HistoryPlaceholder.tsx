import { useLingui } from '@lingui/react/macro';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { getBlockingError } from '@/components/ui/QueryView';
import type { History } from '@/lib/chat/history';
import { ConversationSkeleton } from './ConversationSkeleton';

interface HistoryPlaceholderProps {
  query: UseQueryResult<History>;
  isTeacher: boolean;
}

/** Covers the message list while it has no rows: loading, failed or empty. */
export function HistoryPlaceholder({ query, isTeacher }: HistoryPlaceholderProps): ReactNode {
  const { t } = useLingui();

  function renderState(): ReactNode {
    const error = getBlockingError(query);
    if (error) return <ErrorState error={error} onRetry={query.refetch} />;
    if (!query.data) return <ConversationSkeleton />;
    return (
      <EmptyState
        icon="chatbubble-ellipses-outline"
        title={isTeacher ? t`Start the conversation` : t`Ask your teacher`}
        message={
          isTeacher
            ? t`Only this student sees what you send here.`
            : t`Write your question or send a photo of it. Only your teacher sees it.`
        }
      />
    );
  }

  return (
    <ScrollView className="absolute inset-0" contentContainerClassName="grow">
      {renderState()}
    </ScrollView>
  );
}
