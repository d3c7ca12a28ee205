import type { ReactNode } from 'react';
import { PagedList } from '@/components/ui/PagedList';
import { useCollection } from '@/hooks/app/useCollection';
import { type ThreadFilter, useThreads } from '@/hooks/chat/useThreads';
import { outbox } from '@/lib/chat/outbox';
import { ThreadRow } from './ThreadRow';

interface ThreadListProps {
  search?: string;
  filter?: ThreadFilter;
  header?: ReactNode;
  emptyState: ReactNode;
}

export function ThreadList({
  search = '',
  filter = 'all',
  ...listProps
}: ThreadListProps): ReactNode {
  const query = useThreads(search, filter);
  const unsentMessages = useCollection(outbox) ?? [];
  const lastUnsentMessages = new Map(unsentMessages.map((message) => [message.threadId, message]));

  return (
    <PagedList
      {...listProps}
      query={query}
      isGrouped
      renderItem={(thread) => (
        <ThreadRow thread={thread} unsentMessage={lastUnsentMessages.get(thread.id)} />
      )}
    />
  );
}
