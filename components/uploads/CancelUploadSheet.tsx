import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { UploadJob } from '@/lib/uploads/jobs';
import { cancelUpload } from '@/lib/uploads/queue';

interface CancelUploadSheetProps {
  job: UploadJob;
  isVisible: boolean;
  onClose(): void;
}

export function CancelUploadSheet({ job, isVisible, onClose }: CancelUploadSheetProps): ReactNode {
  const { t } = useLingui();
  const consequences = {
    lecture: t`What was sent is discarded. The lecture stays hidden from students until you upload its video.`,
    reel: t`What was sent is discarded, and the reel is deleted.`,
    note: t`What was sent is discarded. The lecture stays as it is.`,
  };
  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={onClose}
      icon="close-circle-outline"
      title={t`Cancel this upload?`}
      message={consequences[job.targetType]}
      confirmLabel={t`Yes, cancel it`}
      cancelLabel={t`Keep it`}
      isDestructive
      onConfirm={() => {
        onClose();
        void cancelUpload(job.id);
      }}
    />
  );
}
