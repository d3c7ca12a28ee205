import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useOpenThread } from '@/hooks/chat/useOpenThread';
import { useOpenNote } from '@/hooks/lectures/useOpenNote';
import type { Schemas } from '@/lib/api/types';
import type { LecturePlayback } from '@/lib/lectures/playback';
import { openRedeem } from '@/lib/navigation';
import { SpeedChip } from './SpeedChip';

interface LectureChipsProps {
  course: Schemas['CourseDetail'];
  lecture: Schemas['CourseLecture'];
  playback: LecturePlayback;
}

export function LectureChips({ course, lecture, playback }: LectureChipsProps): ReactNode {
  const { t } = useLingui();
  const { openNote, isOpening: isOpeningNote } = useOpenNote(lecture.id);
  const { openThread, isOpening: isOpeningThread } = useOpenThread();
  const askTeacher = course.hasAccess ? openThread : openRedeem;
  return (
    <ChipRow>
      <SpeedChip playback={playback} />
      {lecture.hasNote && (
        <Chip
          icon="document-text-outline"
          label={t`Note`}
          isLoading={isOpeningNote}
          onPress={openNote}
        />
      )}
      {course.access !== 'owner' && (
        <Chip
          icon="chatbubble-outline"
          label={t`Ask the teacher`}
          isLoading={isOpeningThread}
          onPress={() => askTeacher({ courseId: course.id })}
        />
      )}
    </ChipRow>
  );
}
