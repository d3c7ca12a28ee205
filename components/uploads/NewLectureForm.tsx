import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { useFileField } from '@/hooks/uploads/useFileField';
import type { Schemas } from '@/lib/api/types';
import { submitLecture } from '@/lib/uploads/submissions';
import { validateTitle } from '@/lib/validation';
import { NoteField } from './NoteField';
import { UploadForm } from './UploadForm';
import { VideoField } from './VideoField';

export function NewLectureForm({ course }: { course: Schemas['CourseDetail'] }): ReactNode {
  const { t, i18n } = useLingui();
  const video = useFileField('lecture');
  const note = useFileField('note');
  const [title, setTitle] = useState('');
  const [isFree, setIsFree] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const titleError = validateTitle(i18n, title);

  function validate(): boolean {
    setHasSubmitted(true);
    return video.requireFile() && !titleError;
  }

  return (
    <UploadForm
      title={t`New lecture`}
      subtitle={course.title}
      submitLabel={t`Upload lecture`}
      fileFields={[video, note]}
      hasTypedText={title !== ''}
      validate={validate}
      submit={() =>
        submitLecture(course.id, { title, isFree }, { video: video.file, note: note.file })
      }
    >
      <VideoField field={video} hint={t`From your gallery, up to 2 GB`} aspectRatio={16 / 9} />
      <TextField
        label={t`Lecture title`}
        placeholder={t`For example: Capacitors, part 1`}
        value={title}
        onChangeText={setTitle}
        error={hasSubmitted ? titleError : undefined}
        returnKeyType="done"
      />
      <Card className="px-4">
        <SwitchRow
          title={t`Free lecture`}
          subtitle={t`Anyone can watch it without a code`}
          leading={<IconCircle icon="gift-outline" />}
          value={isFree}
          onChange={setIsFree}
        />
      </Card>
      <NoteField field={note} hint={t`Optional, up to 50 MB`} />
    </UploadForm>
  );
}
