import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { useDeleteLecture, useDeleteNote } from '@/hooks/editor/useLectureEditing';
import { useLectureUpload } from '@/hooks/editor/useLectureUpload';
import type { CourseLecture } from '@/lib/editor/course-cache';
import { openLectureUpload } from '@/lib/editor/navigation';
import { isolateText } from '@/lib/format/bidi';
import { RenameLectureSheet } from './RenameLectureSheet';

interface LectureActionsProps {
  courseId: string;
  lecture: CourseLecture;
  lectureCount: number;
  onMove(offset: -1 | 1): void;
}

/** A lecture's menu and the sheets that follow it. The menu opens when this mounts. */
export function LectureActions({
  courseId,
  lecture,
  lectureCount,
  onMove,
}: LectureActionsProps): ReactNode {
  const { t } = useLingui();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'deleteNote' | 'delete' | null>(
    'menu',
  );
  const deleteNote = useDeleteNote(courseId, lecture.id);
  const deleteLecture = useDeleteLecture(courseId, lecture.id);
  const closeSheet = (): void => setOpenSheet(null);
  const { id: lectureId, status, position, hasNote } = lecture;
  const uploadJob = useLectureUpload(lectureId);
  const needsVideo = !uploadJob && (status === 'failed' || status === 'uploading');
  const title = isolateText(lecture.title);

  const actions: (SheetAction | false)[] = [
    status === 'ready' && {
      icon: 'play-outline',
      label: t`Watch`,
      onPress: () => router.navigate(`/lectures/${lectureId}`),
    },
    needsVideo && {
      icon: 'cloud-upload-outline',
      label: t`Upload again`,
      onPress: () => openLectureUpload(courseId, { lectureId }),
    },
    { icon: 'create-outline', label: t`Rename`, onPress: () => setOpenSheet('rename') },
    position > 1 && { icon: 'arrow-up', label: t`Move up`, onPress: () => onMove(-1) },
    position < lectureCount && {
      icon: 'arrow-down',
      label: t`Move down`,
      onPress: () => onMove(1),
    },
    {
      icon: 'document-attach-outline',
      label: hasNote ? t`Replace the PDF note` : t`Add a PDF note`,
      onPress: () => openLectureUpload(courseId, { lectureId, mode: 'note' }),
    },
    hasNote && {
      icon: 'document-outline',
      label: t`Remove the PDF note`,
      isDestructive: true,
      onPress: () => setOpenSheet('deleteNote'),
    },
    {
      icon: 'trash-outline',
      label: t`Delete lecture`,
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    },
  ];

  return (
    <>
      <ActionSheet
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        title={lecture.title}
        actions={actions.filter((action) => action !== false)}
      />
      <RenameLectureSheet
        courseId={courseId}
        lecture={lecture}
        isVisible={openSheet === 'rename'}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={openSheet === 'deleteNote'}
        onClose={closeSheet}
        icon="document-outline"
        title={t`Remove the PDF note?`}
        message={t`Students won't be able to open the note of "${title}".`}
        confirmLabel={t`Remove the PDF note`}
        isDestructive
        isLoading={deleteNote.isPending}
        onConfirm={() => deleteNote.mutate(undefined, { onSuccess: closeSheet })}
      >
        <ErrorNotice error={deleteNote.error} />
      </ConfirmSheet>
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        onClose={closeSheet}
        icon="trash-outline"
        title={t`Delete this lecture?`}
        message={t`"${title}" will be deleted with its video, its PDF note and your students' progress in it. This can't be undone.`}
        confirmLabel={t`Delete lecture`}
        isDestructive
        isLoading={deleteLecture.isPending}
        onConfirm={() => deleteLecture.mutate(undefined, { onSuccess: closeSheet })}
      >
        <ErrorNotice error={deleteLecture.error} />
      </ConfirmSheet>
    </>
  );
}
