import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useResumableTask } from '@/hooks/app/useResumableTask';
import { isolateText } from '@/lib/format/bidi';
import { showToast } from '@/lib/toast';
import { jobStore } from '@/lib/uploads/jobs';
import { refreshProcessingJobs } from '@/lib/uploads/outcomes';
import { transferStore } from '@/lib/uploads/progress';
import { runUploadQueue } from '@/lib/uploads/queue';

const KEEP_AWAKE_TAG = 'uploads';
const POLL_INTERVAL_STEP_MS = 1000;
const MAX_POLL_INTERVAL_MS = 20_000;

/** A phone that locks suspends the app, and the upload with it. */
function useKeepAwakeWhileUploading(): void {
  const isUploading = useStore(transferStore, ({ transfer }) => transfer !== null);
  useEffect(() => {
    if (!isUploading) return undefined;
    // Android refuses both calls while the app has no activity, and then no screen is on.
    const activation = activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => {});
    return () => void activation.then(() => deactivateKeepAwake(KEEP_AWAKE_TAG)).catch(() => {});
  }, [isUploading]);
}

/** Polls less and less often: a reel is ready in seconds, and a long lecture can take an hour. */
function useProcessingPoll(): void {
  const processingCount = useStore(
    jobStore,
    ({ jobs = [] }) => jobs.filter((job) => job.state === 'processing').length,
  );
  useQuery({
    queryKey: ['local', 'processing-uploads', processingCount],
    queryFn: () => refreshProcessingJobs().then(() => null),
    enabled: processingCount > 0,
    networkMode: 'online',
    refetchInterval: ({ state }) =>
      Math.min(MAX_POLL_INTERVAL_MS, POLL_INTERVAL_STEP_MS * (state.dataUpdateCount + 1)),
    gcTime: 0,
    meta: { isTransient: true },
  });
}

function useOutcomeToasts(): void {
  const { t } = useLingui();
  useEffect(
    () =>
      jobStore.subscribe(({ jobs = [] }, { jobs: previousJobs = [] }) => {
        for (const job of jobs) {
          const previousJob = previousJobs.find(({ id }) => id === job.id);
          if (!previousJob || previousJob.state === job.state) continue;
          const title = isolateText(job.title);
          if (job.state === 'failed') showToast(t`Upload failed: ${title}`, 'danger');
          if (job.state === 'done' && job.targetType !== 'note') {
            showToast(t`Ready to watch: ${title}`);
          }
        }
      }),
    [t],
  );
}

/** Runs the upload queue outside every screen. */
export function useUploadSync(): void {
  useResumableTask(runUploadQueue);
  useKeepAwakeWhileUploading();
  useProcessingPoll();
  useOutcomeToasts();
}
