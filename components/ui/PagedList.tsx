import { useLingui } from '@lingui/react/macro';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';
import type { PagedQuery } from '@/hooks/app/usePagedQuery';
import { useRefreshControl } from '@/hooks/app/useRefreshControl';
import { useColors } from '@/hooks/app/useTheme';
import type { Page } from '@/lib/api/types';
import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { GroupedRow } from './GroupedRow';
import { getBlockingError } from './QueryView';
import { Skeleton, SkeletonRows } from './Skeleton';

interface PagedListProps<Item> {
  query: PagedQuery<Page<Item>>;
  renderItem(item: Item, previousItem: Item | undefined): ReactNode;
  emptyState: ReactNode;
  header?: ReactNode;
  skeleton?: ReactNode;
  /** Joins the rows into one card instead of spacing them as separate cards. */
  isGrouped?: boolean;
  /** What pulling down refreshes. The default is `query`. */
  onRefresh?(): Promise<unknown>;
}

/** A virtualized list with paging, pull to refresh, and its loading, empty and error states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  skeleton,
  isGrouped = false,
  onRefresh = query.refetch,
}: PagedListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  const error = getBlockingError(query);
  const pages = error ? undefined : query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  function renderRow(item: Item, index: number): ReactElement {
    const content = renderItem(item, items[index - 1]);
    if (!isGrouped) return <View className="pb-3">{content}</View>;
    return (
      <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
        {content}
      </GroupedRow>
    );
  }

  function renderPlaceholder(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={query.refetch} />;
    if (pages) return <>{emptyState}</>;
    return <Skeleton>{skeleton ?? <SkeletonRows />}</Skeleton>;
  }

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListEmptyComponent={<View className="grow">{renderPlaceholder()}</View>}
      ListFooterComponent={pages ? <NextPageStatus query={query} /> : null}
      onEndReached={() => {
        // Fetching a page would cancel a refresh that is under way.
        if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
      }}
      windowSize={7}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerClassName="grow px-4 pb-4"
    />
  );
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  if (!query.hasNextPage || query.isPaused) return null;
  if (query.isFetching) return <ActivityIndicator color={colors.accent} className="py-3" />;
  return <Button variant="link" label={t`Load more`} onPress={query.fetchNextPage} />;
}
