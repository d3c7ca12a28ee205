import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CourseForm } from '@/components/editor/CourseForm';
import { NotOwnerState } from '@/components/editor/NotOwnerState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { useCourse } from '@/hooks/courses/useCourse';
import { goBack } from '@/lib/navigation';

export default function CourseDetailsScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const courseQuery = useCourse(id);
  const header = <ScreenHeader title={t`Course details`} />;

  if (courseQuery.data?.access === 'owner') {
    return <CourseForm header={header} course={courseQuery.data} onSaved={goBack} />;
  }
  return (
    <Screen header={header}>
      <QueryView query={courseQuery} skeleton={<FormSkeleton />}>
        {() => <NotOwnerState />}
      </QueryView>
    </Screen>
  );
}

function FormSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock className="h-36 rounded-card" />
      <SkeletonBlock className="mt-16 h-[50px] rounded-control" />
      <SkeletonBlock className="mt-6 h-[50px] rounded-control" />
      <SkeletonBlock className="mt-6 h-32 rounded-control" />
    </>
  );
}
