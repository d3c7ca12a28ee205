import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useTransfer } from '@/hooks/uploads/useTransfer';
import type { Tone } from '@/lib/theme/tones';
import type { UploadJob } from '@/lib/uploads/jobs';
import { getSentPercentage } from '@/lib/uploads/progress';
import { pauseUpload, resumeUpload } from '@/lib/uploads/queue';
import { describeUploadStatus } from '@/lib/uploads/status-text';

const STATE_ICONS: Record<UploadJob['state'], { icon: IconName; tone: Tone }> = {
  queued: { icon: 'cloud-upload-outline', tone: 'accent' },
  paused: { icon: 'cloud-upload-outline', tone: 'neutral' },
  processing: { icon: 'hourglass-outline', tone: 'warning' },
  done: { icon: 'checkmark', tone: 'success' },
  failed: { icon: 'alert', tone: 'danger' },
};

interface UploadSummaryProps {
  job: UploadJob;

  onPress?(): void;
}

/** A job's title, status, progress and pause button. It alone re-renders as bytes are sent. */
export function UploadSummary({ job, onPress }: UploadSummaryProps): ReactNode {
  const { t, i18n } = useLingui();
  const isOnline = useIsOnline();
  const transfer = useTransfer(job.id);
  const isPaused = job.state === 'paused';

  const heading = (
    <>
      <IconCircle {...STATE_ICONS[job.state]} />
      <View className="flex-1">
        <AppText weight="semibold" numberOfLines={2}>
          {job.title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {describeUploadStatus(i18n, job, transfer, isOnline)}
        </AppText>
      </View>
    </>
  );

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        {onPress ? (
          <Pressable
            role="button"
            onPress={onPress}
            className="flex-1 flex-row items-center gap-3 active:opacity-70"
          >
            {heading}
          </Pressable>
        ) : (
          heading
        )}
        {job.state === 'queued' && (
          <IconButton icon="pause" label={t`Pause upload`} onPress={() => pauseUpload(job.id)} />
        )}
        {isPaused && (
          <IconButton icon="play" label={t`Resume upload`} onPress={() => resumeUpload(job.id)} />
        )}
      </View>
      {(job.state === 'queued' || isPaused) && (
        <ProgressBar
          percentage={getSentPercentage((transfer ?? job).bytesSent, job.totalBytes)}
          color={isPaused ? 'textMuted' : undefined}
        />
      )}
    </View>
  );
}
