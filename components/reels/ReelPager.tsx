import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useRefreshControl } from '@/hooks/app/useRefreshControl';
import type { ReelsQuery } from '@/hooks/reels/useReels';
import type { Schemas } from '@/lib/api/types';
import { ReelPage } from './ReelPage';

const PAGES_BEFORE_NEXT_FETCH = 3;

interface ReelPagerProps {
  query: ReelsQuery;
  reels: Schemas['Reel'][];
  isMuted: boolean;
}

/** One reel to a page. Only the visible reel and the next have a player, and none while unfocused. */
export function ReelPager({ query, reels, isMuted }: ReelPagerProps): ReactNode {
  const isFocused = useIsFocused();
  const refreshControl = useRefreshControl(query.refetch);
  const [height, setHeight] = useState(0);
  const [scrollIndex, setScrollIndex] = useState(0);
  const visibleIndex = Math.min(Math.max(scrollIndex, 0), reels.length - 1);

  function getMode(index: number): 'visible' | 'preload' | 'poster' {
    if (isFocused && index === visibleIndex) return 'visible';
    return isFocused && index === visibleIndex + 1 ? 'preload' : 'poster';
  }

  return (
    <View
      testID="reel-pager"
      className="flex-1"
      // A hidden tab can report a height of 0, which would lose the scroll position.
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
    >
      {height > 0 && (
        <FlatList
          data={reels}
          keyExtractor={(reel) => reel.id}
          renderItem={({ item, index }) => (
            <ReelPage reel={item} height={height} mode={getMode(index)} isMuted={isMuted} />
          )}
          getItemLayout={(_, index) => ({ index, length: height, offset: height * index })}
          pagingEnabled
          initialNumToRender={2}
          windowSize={5}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) =>
            setScrollIndex(Math.round(nativeEvent.contentOffset.y / height))
          }
          onEndReachedThreshold={PAGES_BEFORE_NEXT_FETCH}
          onEndReached={() => {
            if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
          }}
          refreshControl={refreshControl}
          showsVerticalScrollIndicator={false}
        />
      )}
    </View>
  );
}
