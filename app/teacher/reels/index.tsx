import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { OwnReelCard } from '@/components/reels/OwnReelCard';
import { ReelsEmptyState } from '@/components/reels/ReelsEmptyState';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { UploadQueueButton } from '@/components/uploads/UploadQueueButton';
import { useDeleteReel, useMyReels } from '@/hooks/reels/useReels';

export default function MyReelsScreen(): ReactNode {
  const { t } = useLingui();
  const query = useMyReels();
  const deletion = useDeleteReel();
  const [reelIdToDelete, setReelIdToDelete] = useState<string | null>(null);
  const hasReels = Boolean(query.data?.pages[0]?.items.length);

  function closeSheet(): void {
    setReelIdToDelete(null);
    deletion.reset();
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t`My reels`}>
          <UploadQueueButton />
        </ScreenHeader>
      }
      footer={
        hasReels && (
          <Button
            label={t`New reel`}
            icon="add"
            onPress={() => router.navigate('/teacher/reels/new')}
          />
        )
      }
    >
      <PagedList
        query={query}
        renderItem={(reel) => (
          <OwnReelCard reel={reel} onDelete={() => setReelIdToDelete(reel.id)} />
        )}
        emptyState={<ReelsEmptyState />}
      />
      <ConfirmSheet
        isVisible={reelIdToDelete !== null}
        onClose={closeSheet}
        icon="trash-outline"
        title={t`Delete this reel?`}
        message={t`Its video is deleted for good, and students won't see it again.`}
        confirmLabel={t`Delete`}
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={() =>
          reelIdToDelete && deletion.mutate(reelIdToDelete, { onSuccess: closeSheet })
        }
      >
        <ErrorNotice error={deletion.error} />
      </ConfirmSheet>
    </Screen>
  );
}
