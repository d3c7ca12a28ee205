import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CourseForm } from '@/components/editor/CourseForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useUser } from '@/hooks/app/useUser';
import { goBack } from '@/lib/navigation';

export default function NewCourseScreen(): ReactNode {
  const { t } = useLingui();
  const user = useUser();
  const header = <ScreenHeader title={t`New course`} />;

  if (user?.role === 'teacher') {
    return (
      <CourseForm header={header} onSaved={(id) => router.replace(`/teacher/courses/${id}`)} />
    );
  }
  return (
    <Screen header={header}>
      <EmptyState
        icon="lock-closed-outline"
        title={t`Only approved teachers can do this.`}
        action={{ label: t`Go back`, onPress: goBack }}
      />
    </Screen>
  );
}
