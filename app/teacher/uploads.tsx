import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { CancelUploadSheet } from '@/components/uploads/CancelUploadSheet';
import { UploadCard } from '@/components/uploads/UploadCard';
import { useRefreshControl } from '@/hooks/app/useRefreshControl';
import { jobStore, type UploadJob } from '@/lib/uploads/jobs';
import { refreshProcessingJobs } from '@/lib/uploads/outcomes';
import { clearFinishedUploads } from '@/lib/uploads/queue';

export default function UploadQueueScreen(): ReactNode {
  const { t } = useLingui();
  const jobs = useStore(jobStore, (state) => state.jobs);
  const refreshControl = useRefreshControl(refreshProcessingJobs);
  const [jobToCancel, setJobToCancel] = useState<UploadJob>();
  const [isConfirming, setIsConfirming] = useState(false);
  const unfinishedJobs = jobs?.filter((job) => job.state !== 'done') ?? [];
  const finishedJobs = jobs?.filter((job) => job.state === 'done').reverse() ?? [];

  function confirmCancel(job: UploadJob): void {
    setJobToCancel(job);
    setIsConfirming(true);
  }

  return (
    <Screen
      header={<ScreenHeader title={t`Uploads`} />}
      offlineMessage={t`No connection. Uploads continue when you're back online.`}
    >
      <FlatList
        data={[...unfinishedJobs, ...finishedJobs]}
        keyExtractor={(job) => job.id}
        renderItem={({ item }) => <UploadCard job={item} onCancel={() => confirmCancel(item)} />}
        ListEmptyComponent={jobs ? <NoUploads /> : <QueueSkeleton />}
        ListFooterComponent={
          <View className="gap-3">
            {finishedJobs.length > 0 && (
              <Button
                variant="link"
                icon="checkmark-done-outline"
                label={t`Clear finished`}
                onPress={clearFinishedUploads}
              />
            )}
            {unfinishedJobs.some((job) => job.state === 'queued') && (
              <Notice
                tone="neutral"
                message={t`Keep Mirqat open for the fastest upload. If you close it, the upload continues from where it stopped.`}
              />
            )}
          </View>
        }
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        contentContainerClassName="grow gap-3 px-4 pb-4"
      />
      {jobToCancel && (
        <CancelUploadSheet
          job={jobToCancel}
          isVisible={isConfirming}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

function NoUploads(): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon="cloud-upload-outline"
      title={t`Nothing is uploading`}
      message={t`Add a lecture or a reel, and follow its progress here.`}
      action={{ label: t`Go to my courses`, onPress: () => router.dismissTo('/dashboard') }}
    />
  );
}

function QueueSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonRows rowCount={2} />
    </Skeleton>
  );
}
