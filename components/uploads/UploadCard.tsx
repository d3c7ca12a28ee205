import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { openLectureUpload } from '@/lib/editor/navigation';
import { describeFailureReason } from '@/lib/uploads/failure-messages';
import type { UploadJob } from '@/lib/uploads/jobs';
import { cancelUpload, resumeUpload } from '@/lib/uploads/queue';
import { UploadSummary } from './UploadSummary';

function chooseAnotherFile({ id, targetType, targetId, courseId }: UploadJob): void {
  if (courseId) {
    const mode = targetType === 'note' ? 'note' : 'video';
    openLectureUpload(courseId, { lectureId: targetId, mode });
  } else {
    void cancelUpload(id);
    router.navigate('/teacher/reels/new');
  }
}

export function UploadCard({ job, onCancel }: { job: UploadJob; onCancel(): void }): ReactNode {
  const { t, i18n } = useLingui();
  const typeTags = {
    lecture: { label: t`Lecture`, icon: 'videocam-outline' },
    reel: { label: t`Reel`, icon: 'play-circle-outline' },
    note: { label: t`PDF note`, icon: 'document-text-outline' },
  } as const;
  const typeTag = <Tag tone="neutral" {...typeTags[job.targetType]} />;

  if (job.state === 'processing' || job.state === 'done') {
    return (
      <Card>
        <UploadSummary job={job} />
        <View className="flex-row">{typeTag}</View>
      </Card>
    );
  }

  return (
    <Card className="gap-3 px-4 pb-1 pt-4">
      <UploadSummary job={job} />
      {job.state === 'failed' && (
        <>
          <Notice message={describeFailureReason(i18n, job.failureReason)} />
          <Button
            variant="secondary"
            icon={job.canRetry ? 'refresh' : 'folder-open-outline'}
            label={job.canRetry ? t`Try again` : t`Choose another file`}
            onPress={() => (job.canRetry ? resumeUpload(job.id) : chooseAnotherFile(job))}
          />
        </>
      )}
      <View className="-mt-2 flex-row items-center justify-between gap-3">
        {typeTag}
        <Button variant="link" label={t`Cancel upload`} onPress={onCancel} />
      </View>
    </Card>
  );
}
