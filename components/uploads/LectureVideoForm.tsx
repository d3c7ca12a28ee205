import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useFileField } from '@/hooks/uploads/useFileField';
import type { Schemas } from '@/lib/api/types';
import { describeFailureReason } from '@/lib/uploads/failure-messages';
import { enqueueLectureFiles } from '@/lib/uploads/submissions';
import { UploadForm } from './UploadForm';
import { VideoField } from './VideoField';

interface LectureVideoFormProps {
  courseId: string;
  lecture: Schemas['CourseLecture'];
}

/** Gives a video to a lecture whose first one failed or never arrived. */
export function LectureVideoForm({ courseId, lecture }: LectureVideoFormProps): ReactNode {
  const { t, i18n } = useLingui();
  const video = useFileField('lecture');
  return (
    <UploadForm
      title={t`Lecture video`}
      subtitle={lecture.title}
      submitLabel={t`Upload video`}
      fileFields={[video]}
      validate={video.requireFile}
      submit={() => enqueueLectureFiles(courseId, lecture, { video: video.file })}
    >
      {lecture.status === 'failed' && !video.file && (
        <Notice tone="warning" message={describeFailureReason(i18n, lecture.failureReason)} />
      )}
      <VideoField field={video} hint={t`From your gallery, up to 2 GB`} aspectRatio={16 / 9} />
    </UploadForm>
  );
}
