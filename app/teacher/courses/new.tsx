import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CourseForm } from '@/components/editor/CourseForm';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function NewCourseScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <CourseForm
      header={<ScreenHeader title={t`New course`} />}
      onSaved={(id) => router.replace(`/teacher/courses/${id}`)}
    />
  );
}
