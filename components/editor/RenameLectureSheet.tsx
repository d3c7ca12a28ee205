import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { TextField } from '@/components/ui/TextField';
import { useUpdateLecture } from '@/hooks/editor/useLectureEditing';
import type { CourseLecture } from '@/lib/editor/course-cache';
import { validateTitle } from '@/lib/validation';

interface RenameLectureSheetProps {
  courseId: string;
  lecture: CourseLecture;
  isVisible: boolean;
  onClose(): void;
}

export function RenameLectureSheet({
  courseId,
  lecture,
  isVisible,
  onClose,
}: RenameLectureSheetProps): ReactNode {
  const { t, i18n } = useLingui();
  const [title, setTitle] = useState(lecture.title);
  const [titleError, setTitleError] = useState<string>();
  const updateLecture = useUpdateLecture(courseId, lecture.id);

  function saveTitle(): void {
    const error = validateTitle(i18n, title);
    setTitleError(error);
    if (!error) updateLecture.mutate({ title }, { onSuccess: onClose });
  }

  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} title={t`Rename lecture`}>
      <TextField
        label={t`Lecture title`}
        autoFocus
        returnKeyType="done"
        value={title}
        error={titleError}
        onChangeText={setTitle}
        onSubmitEditing={saveTitle}
      />
      <ErrorNotice error={updateLecture.error} />
      <Button label={t`Save`} isLoading={updateLecture.isPending} onPress={saveTitle} />
    </BottomSheet>
  );
}
