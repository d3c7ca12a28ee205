import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { TextField } from '@/components/ui/TextField';
import { useSaveCourse } from '@/hooks/editor/useCourseEditing';
import type { Schemas } from '@/lib/api/types';
import { type CourseFormValues, validateCourseForm } from '@/lib/editor/course-form';
import { CoverField } from './CoverField';

const COMMON_SUBJECTS = [
  msg`Physics`,
  msg`Chemistry`,
  msg`Mathematics`,
  msg`Biology`,
  msg({ message: 'English', context: 'subject' }),
  msg({ message: 'Arabic', context: 'subject' }),
];

interface CourseFormProps {
  header: ReactNode;
  /** The course to edit. Without one, the form creates a course. */
  course?: Schemas['Course'];
  onSaved(courseId: string): void;
}

export function CourseForm({ header, course, onSaved }: CourseFormProps): ReactNode {
  const { t, i18n } = useLingui();
  const [changes, setChanges] = useState<Partial<CourseFormValues>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const saveCourse = useSaveCourse(course?.id);

  const savedValues: CourseFormValues = {
    title: course?.title ?? '',
    subject: course?.subject ?? '',
    description: course?.description ?? '',
    coverUrl: course?.coverUrl ?? null,
    newCover: null,
  };
  const values = { ...savedValues, ...changes };
  const errors = validateCourseForm(i18n, values);
  const shownErrors = hasSubmitted ? errors : undefined;

  // Leaving waits for the render in which LeaveGuard is inactive.
  const savedCourseId = saveCourse.data?.id;
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedCourseId) handleSaved(savedCourseId);
  }, [savedCourseId]);

  function changeValues(nextChanges: Partial<CourseFormValues>): void {
    setChanges((previousChanges) => ({ ...previousChanges, ...nextChanges }));
  }

  function submitForm(): void {
    setHasSubmitted(true);
    if (!Object.values(errors).some(Boolean)) saveCourse.mutate(values);
  }

  return (
    <Screen
      header={header}
      offlineMessage={t`You need a connection to save the course.`}
      footer={
        <>
          <ErrorNotice error={saveCourse.error} />
          <Button
            label={course ? t`Save` : t`Create course`}
            isLoading={saveCourse.isPending || saveCourse.isSuccess}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScreenScrollView>
        <CoverField values={values} onChange={changeValues} />
        <TextField
          label={t`Course title`}
          placeholder={t`For example: Physics for sixth grade`}
          value={values.title}
          error={shownErrors?.title}
          onChangeText={(title) => changeValues({ title })}
        />
        <TextField
          label={t`Subject`}
          placeholder={t`Type it, or choose one below`}
          value={values.subject}
          error={shownErrors?.subject}
          onChangeText={(subject) => changeValues({ subject })}
        />
        <ChipRow>
          {COMMON_SUBJECTS.map((message) => i18n.t(message)).map((subject) => (
            <Chip
              key={subject}
              label={subject}
              isSelected={subject === values.subject}
              onPress={() => changeValues({ subject })}
            />
          ))}
        </ChipRow>
        <TextField
          label={t`Description (optional)`}
          placeholder={t`What will students learn?`}
          multiline
          value={values.description}
          error={shownErrors?.description}
          onChangeText={(description) => changeValues({ description })}
          style={{ minHeight: 120 }}
        />
      </ScreenScrollView>
      <LeaveGuard isActive={!shallow(values, savedValues) && !saveCourse.isSuccess} />
    </Screen>
  );
}
