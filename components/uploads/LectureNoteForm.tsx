import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { useFileField } from '@/hooks/uploads/useFileField';
import type { Schemas } from '@/lib/api/types';
import { enqueueLectureFiles } from '@/lib/uploads/submissions';
import { NoteField } from './NoteField';
import { UploadForm } from './UploadForm';

interface LectureNoteFormProps {
  courseId: string;
  lecture: Schemas['CourseLecture'];
}

export function LectureNoteForm({ courseId, lecture }: LectureNoteFormProps): ReactNode {
  const { t } = useLingui();
  const note = useFileField('note');
  return (
    <UploadForm
      title={t`PDF note`}
      subtitle={lecture.title}
      submitLabel={t`Upload note`}
      fileFields={[note]}
      validate={note.requireFile}
      submit={() => enqueueLectureFiles(courseId, lecture, { note: note.file })}
    >
      <AppText color="textMuted">
        {lecture.hasNote
          ? t`The new file replaces this lecture's current note.`
          : t`Everyone who can watch this lecture can open its note.`}
      </AppText>
      <NoteField field={note} hint={t`Up to 50 MB`} />
    </UploadForm>
  );
}
