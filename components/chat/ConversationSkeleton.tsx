import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

export function ConversationSkeleton(): ReactNode {
  return (
    <View className="grow justify-end px-4 pb-2">
      <Skeleton>
        <SkeletonBlock className="h-16 w-3/5 self-end rounded-card" />
        <SkeletonBlock className="h-20 w-3/4 rounded-card" />
        <SkeletonBlock className="h-14 w-1/2 rounded-card" />
        <SkeletonBlock className="h-14 w-2/5 self-end rounded-card" />
      </Skeleton>
    </View>
  );
}
