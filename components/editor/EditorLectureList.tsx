import { useLingui } from '@lingui/react/macro';
import { cloneElement, type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { useRefreshControl } from '@/hooks/app/useRefreshControl';
import { useLectureOrder } from '@/hooks/editor/useLectureOrder';
import { useSelection } from '@/hooks/editor/useSelection';
import type { Schemas } from '@/lib/api/types';
import type { CourseLecture } from '@/lib/editor/course-cache';
import { playSelectionHaptic } from '@/lib/haptics';
import { EditorLectureCard } from './EditorLectureCard';
import { LectureActions } from './LectureActions';

// Above the system's touch slop (about 10), or the list's pan gesture would block scrolling.
const IDLE_ACTIVATION_DISTANCE = 20;

export interface EditorListProps {
  course: Schemas['CourseDetail'];
  header: ReactElement;
  onRefresh(): Promise<unknown>;
}

export function EditorLectureList({ course, header, onRefresh }: EditorListProps): ReactNode {
  const { t } = useLingui();
  const { lectures, moveLecture } = useLectureOrder(course);
  const [selection, selectLecture] = useSelection<CourseLecture>();
  const [isDragging, setIsDragging] = useState(false);
  const refreshControl = useRefreshControl(onRefresh);

  function moveLectureBy(lecture: CourseLecture, offset: number): void {
    const index = lectures.findIndex(({ id }) => id === lecture.id);
    if (index >= 0) moveLecture(index, index + offset);
  }

  return (
    <>
      <DraggableFlatList
        data={lectures}
        keyExtractor={(lecture) => lecture.id}
        renderItem={({ item, drag, isActive }) => (
          <View className="pb-2">
            <EditorLectureCard
              courseId={course.id}
              lecture={item}
              isDragging={isActive}
              onDragStart={drag}
              onMove={(offset) => moveLectureBy(item, offset)}
              onOpenMenu={() => selectLecture(item)}
            />
          </View>
        )}
        activationDistance={isDragging ? 1 : IDLE_ACTIVATION_DISTANCE}
        onDragBegin={() => {
          playSelectionHaptic();
          setIsDragging(true);
        }}
        onDragEnd={({ from, to }) => {
          setIsDragging(false);
          moveLecture(from, to);
        }}
        // On Android, dragging a row down would otherwise start a refresh.
        refreshControl={cloneElement(refreshControl, { enabled: !isDragging })}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="videocam-outline"
            title={t`No lectures yet`}
            message={t`Add your first video. It uploads while you use the app.`}
          />
        }
        ListFooterComponent={
          lectures.length > 1 ? (
            <AppText variant="caption" color="textMuted" isCentered>
              {t`Hold a lecture, then drag it to change the order.`}
            </AppText>
          ) : null
        }
        showsVerticalScrollIndicator={false}
        containerStyle={{ flex: 1 }}
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 16, paddingBottom: 16 }}
      />
      {selection && (
        <LectureActions
          key={selection.key}
          courseId={course.id}
          lecture={selection.item}
          lectureCount={lectures.length}
          onMove={(offset) => moveLectureBy(selection.item, offset)}
        />
      )}
    </>
  );
}
