import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Conversation } from '@/components/chat/Conversation';
import { ConversationSkeleton } from '@/components/chat/ConversationSkeleton';
import { ThreadHeader } from '@/components/chat/ThreadHeader';
import { ErrorState } from '@/components/ui/ErrorState';
import { getBlockingError } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useMessageHistory } from '@/hooks/chat/useMessageHistory';
import { useThread } from '@/hooks/chat/useThread';

export default function ThreadScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const threadQuery = useThread(id);
  const history = useMessageHistory(id);
  const error = getBlockingError(threadQuery);
  const thread = threadQuery.data;

  function reloadThread(): void {
    void threadQuery.refetch();
    void history.query.refetch();
  }

  if (error || !thread) {
    return (
      <Screen header={<ScreenHeader title={t`Chat`} />}>
        {error ? <ErrorState error={error} onRetry={reloadThread} /> : <ConversationSkeleton />}
      </Screen>
    );
  }
  return (
    <Screen
      key={thread.id}
      header={<ThreadHeader thread={thread} />}
      offlineMessage={t`No connection. Your messages will be sent when it returns.`}
    >
      <Conversation thread={thread} history={history} />
    </Screen>
  );
}
