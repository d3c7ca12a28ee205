import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDebouncedValue } from '@/hooks/app/useDebouncedValue';
import type { ThreadFilter } from '@/hooks/chat/useThreads';
import { ChatsScreenFrame } from './ChatsScreenFrame';
import { ThreadList } from './ThreadList';

export function TeacherChats(): ReactNode {
  const { t } = useLingui();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<ThreadFilter>('all');
  const search = useDebouncedValue(searchText.trim());

  function renderEmptyState(): ReactNode {
    if (search) {
      return (
        <EmptyState
          icon="search-outline"
          title={t`No matching chats`}
          message={t`Check the spelling, or search by the course's title.`}
          action={{ label: t`Show all chats`, onPress: showAllThreads }}
        />
      );
    }
    if (filter === 'unanswered') {
      return (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t`No questions are waiting`}
          message={t`A chat stays here until you reply to it.`}
          action={{ label: t`Show all chats`, onPress: showAllThreads }}
        />
      );
    }
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title={t`No chats yet`}
        message={t`Your students' questions arrive here. You can also write to a student from their page.`}
        action={{ label: t`Go to your courses`, onPress: () => router.navigate('/dashboard') }}
      />
    );
  }

  function showAllThreads(): void {
    setSearchText('');
    setFilter('all');
  }

  return (
    <ChatsScreenFrame>
      <ThreadList
        search={search}
        filter={filter}
        emptyState={renderEmptyState()}
        header={
          <>
            <SearchField
              placeholder={t`Search for a student or course`}
              value={searchText}
              onChange={setSearchText}
            />
            <SegmentedControl<ThreadFilter>
              segments={[
                { value: 'all', label: t`All` },
                { value: 'unanswered', label: t`Awaiting reply` },
              ]}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
      />
    </ChatsScreenFrame>
  );
}
