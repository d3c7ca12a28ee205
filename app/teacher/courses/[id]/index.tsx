import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { EditorHeader, type EditorTab } from '@/components/editor/EditorHeader';
import { EditorLectureList } from '@/components/editor/EditorLectureList';
import { EditorQuizList } from '@/components/editor/EditorQuizList';
import { NotOwnerState } from '@/components/editor/NotOwnerState';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { UploadQueueButton } from '@/components/uploads/UploadQueueButton';
import { useCourse } from '@/hooks/courses/useCourse';
import { useLectureStatusPolling } from '@/hooks/editor/useLectureStatusPolling';
import { openLectureUpload, openNewQuiz } from '@/lib/editor/navigation';

export default function CourseEditorScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [tab, setTab] = useState<EditorTab>('lectures');
  const courseQuery = useCourse(id);
  useLectureStatusPolling(courseQuery);

  const isOwner = courseQuery.data?.access === 'owner';
  const List = tab === 'lectures' ? EditorLectureList : EditorQuizList;
  const mainAction =
    tab === 'lectures'
      ? { label: t`Add a lecture`, onPress: () => openLectureUpload(id) }
      : { label: t`New quiz`, onPress: () => openNewQuiz(id) };

  return (
    <Screen
      header={
        <ScreenHeader title={t`Course editor`}>
          {isOwner && (
            <IconButton
              icon="eye-outline"
              label={t`Open the course page`}
              onPress={() => router.navigate(`/courses/${id}`)}
            />
          )}
          {isOwner && <UploadQueueButton />}
        </ScreenHeader>
      }
      footer={isOwner && <Button icon="add" {...mainAction} />}
    >
      <QueryView query={courseQuery} skeleton={<EditorSkeleton />}>
        {(course) =>
          isOwner ? (
            <List
              course={course}
              header={<EditorHeader course={course} tab={tab} onTabChange={setTab} />}
              onRefresh={courseQuery.refetch}
            />
          ) : (
            <NotOwnerState />
          )
        }
      </QueryView>
    </Screen>
  );
}

function EditorSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock className="h-40 rounded-card" />
      <SkeletonBlock className="h-[52px] rounded-control" />
      <SkeletonBlock className="h-11 rounded-control" />
      <SkeletonRows rowCount={4} />
    </>
  );
}
