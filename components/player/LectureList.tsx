import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import { LectureRow } from '@/components/courses/LectureRow';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { useRefreshControl } from '@/hooks/app/useRefreshControl';
import type { Schemas } from '@/lib/api/types';
import { getReadyLectures } from '@/lib/courses/content';

interface LectureListProps {
  course: Schemas['CourseDetail'];
  playingLectureId: string;
  header: ReactElement;
  onSelect(lecture: Schemas['CourseLecture']): void;
  onRefresh(): Promise<unknown>;
}

export function LectureList({
  course,
  playingLectureId,
  header,
  onSelect,
  onRefresh,
}: LectureListProps): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  const lectures = getReadyLectures(course);
  return (
    <FlatList
      data={lectures}
      keyExtractor={(lecture) => lecture.id}
      renderItem={({ item: lecture, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === lectures.length - 1}>
          <LectureRow
            course={course}
            lecture={lecture}
            isPlaying={lecture.id === playingLectureId}
            onPress={() => onSelect(lecture)}
          />
        </GroupedRow>
      )}
      ListHeaderComponent={header}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      contentContainerClassName="px-4 pb-4"
    />
  );
}
