import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useTransfer } from '@/hooks/uploads/useTransfer';
import type { UploadJob } from '@/lib/uploads/jobs';
import { getSentPercentage } from '@/lib/uploads/progress';
import { describeUploadStatus } from '@/lib/uploads/status-text';

/** Leads to the Upload Queue, where the job can be paused, retried or cancelled. */
export function LectureUploadProgress({ job }: { job: UploadJob }): ReactNode {
  const { i18n } = useLingui();
  const isOnline = useIsOnline();
  const transfer = useTransfer(job.id);
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate('/teacher/uploads')}
      className="min-h-11 gap-1.5 px-4 pb-3 active:opacity-60"
    >
      <ProgressBar percentage={getSentPercentage((transfer ?? job).bytesSent, job.totalBytes)} />
      <AppText variant="caption" color={job.state === 'failed' ? 'danger' : 'textMuted'}>
        {describeUploadStatus(i18n, job, transfer, isOnline)}
      </AppText>
    </Pressable>
  );
}
