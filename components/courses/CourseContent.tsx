import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { OpenAttemptCards } from '@/components/quiz/OpenAttemptCards';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useRefreshControl } from '@/hooks/app/useRefreshControl';
import type { Schemas } from '@/lib/api/types';
import { getPublishedQuizzes, getReadyLectures, isLectureLocked } from '@/lib/courses/content';
import { openRedeem } from '@/lib/navigation';
import { CourseOverview } from './CourseOverview';
import { CourseQuizRow } from './CourseQuizRow';
import { LectureRow } from './LectureRow';

type Section = 'lectures' | 'quizzes';
type CourseItem = Schemas['CourseLecture'] | Schemas['CourseQuiz'];

interface CourseContentProps {
  course: Schemas['CourseDetail'];
  onRefresh(): Promise<unknown>;
}

/** The overview, followed by the lectures or the quizzes. */
export function CourseContent({ course, onRefresh }: CourseContentProps): ReactNode {
  const { t } = useLingui();
  const refreshControl = useRefreshControl(onRefresh);
  const [section, setSection] = useState<Section>('lectures');
  const lectures = getReadyLectures(course);
  const quizzes = getPublishedQuizzes(course);
  const lectureCount = lectures.length;
  const quizCount = quizzes.length;
  const items: CourseItem[] = section === 'lectures' ? lectures : quizzes;

  function openItem(path: string, isLocked: boolean): void {
    if (isLocked) openRedeem({ courseId: course.id, next: path });
    else router.navigate(path);
  }

  function renderRow(item: CourseItem): ReactNode {
    if ('questionCount' in item) {
      const isLocked = !course.hasAccess;
      const openQuiz = (): void => openItem(`/quizzes/${item.id}`, isLocked);
      return <CourseQuizRow quiz={item} isLocked={isLocked} onPress={openQuiz} />;
    }
    const openLecture = (): void => openItem(`/lectures/${item.id}`, isLectureLocked(course, item));
    return <LectureRow course={course} lecture={item} onPress={openLecture} />;
  }

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </GroupedRow>
      )}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <CourseOverview course={course} />
          <OpenAttemptCards courseId={course.id} />
          <SegmentedControl<Section>
            segments={[
              { value: 'lectures', label: t`Lectures ${lectureCount}` },
              { value: 'quizzes', label: t`Quizzes ${quizCount}` },
            ]}
            value={section}
            onChange={setSection}
          />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon={section === 'lectures' ? 'videocam-outline' : 'clipboard-outline'}
          title={section === 'lectures' ? t`No lectures yet` : t`No quizzes yet`}
          message={t`They will appear here as soon as the teacher publishes them.`}
        />
      }
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      contentContainerClassName="px-4 pb-4"
    />
  );
}
