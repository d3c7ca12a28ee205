import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ReelFeed } from '@/components/reels/ReelFeed';
import { EmptyState } from '@/components/ui/EmptyState';
import { goBack } from '@/lib/navigation';

export default function TeacherReelsScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ReelFeed
      teacherId={id}
      emptyState={
        <EmptyState
          icon="play-circle-outline"
          title={t`No reels yet`}
          message={t`This teacher hasn't published a reel.`}
          action={{ label: t`Go back`, onPress: goBack }}
        />
      }
    />
  );
}
