import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { getBlockingError, QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { LectureNoteForm } from '@/components/uploads/LectureNoteForm';
import { LectureVideoForm } from '@/components/uploads/LectureVideoForm';
import { NewLectureForm } from '@/components/uploads/NewLectureForm';
import { useCourse } from '@/hooks/courses/useCourse';
import { ApiError } from '@/lib/api/errors';

type Params = { id: string; lectureId?: string; mode?: 'video' | 'note' };

/** Adds a lecture. With `lectureId`, it uploads that lecture's missing video, or else its note. */
export default function LectureUploadScreen(): ReactNode {
  const { t } = useLingui();
  const { id, lectureId, mode } = useLocalSearchParams<Params>();
  const query = useCourse(id);
  const course = getBlockingError(query) ? undefined : query.data;
  const isOwner = course?.access === 'owner';
  const lecture = course?.lectures.find((candidate) => candidate.id === lectureId);

  if (isOwner && !lectureId) return <NewLectureForm course={course} />;
  if (isOwner && lecture) {
    const hasVideo = lecture.status === 'processing' || lecture.status === 'ready';
    const isNote = mode ? mode === 'note' : hasVideo;
    const Form = isNote ? LectureNoteForm : LectureVideoForm;
    return <Form courseId={id} lecture={lecture} />;
  }

  const refusal = isOwner
    ? new ApiError(404, 'not_found', `lectureId=${lectureId} is not in courseId=${id}`)
    : new ApiError(403, 'forbidden', `courseId=${id} belongs to another teacher`);
  return (
    <Screen header={<ScreenHeader title={lectureId ? t`Lecture` : t`New lecture`} />}>
      <QueryView
        query={query}
        skeleton={
          <>
            <SkeletonBlock className="h-52 rounded-card" />
            <SkeletonBlock className="h-[50px] rounded-control" />
            <SkeletonRows rowCount={2} />
          </>
        }
      >
        {() => <ErrorState error={refusal} onRetry={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
