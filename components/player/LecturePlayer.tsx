import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { LockedState } from '@/components/courses/LockedState';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { getBlockingError, QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useLectureCourse } from '@/hooks/lectures/useLectureCourse';
import { useLecturePlayback } from '@/hooks/lectures/useLecturePlayback';
import { isRefusal } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { getDeniedAccess } from '@/lib/courses/access';
import { getReadyLectures, isLectureLocked } from '@/lib/courses/content';
import { joinDetails } from '@/lib/format/bidi';
import { openRedeem } from '@/lib/navigation';
import { LectureChips } from './LectureChips';
import { LectureList } from './LectureList';
import { VideoPane } from './VideoPane';

function switchLecture(course: Schemas['CourseDetail'], lecture: Schemas['CourseLecture']): void {
  if (isLectureLocked(course, lecture)) {
    openRedeem({ courseId: course.id, next: `/lectures/${lecture.id}` });
  } else {
    router.setParams({ id: lecture.id });
  }
}

export function LecturePlayer({ lectureId }: { lectureId: string }): ReactNode {
  const { t, i18n } = useLingui();
  const playback = useLecturePlayback(lectureId);
  const refusal = useStore(playback.store, ({ error }) => (isRefusal(error) ? error : null));
  const hasFailed = useStore(playback.store, ({ phase }) => phase === 'failed');
  const courseQuery = useLectureCourse(lectureId);
  const course = courseQuery.data;

  const lectures = course ? getReadyLectures(course) : [];
  const lectureCount = lectures.length;
  const lecture = lectures.find(({ id }) => id === lectureId);
  const position = lecture?.position ?? 0;
  const nextLecture = lectures.find((other) => other.position === position + 1);
  const playNext = course && nextLecture && (() => switchLecture(course, nextLecture));

  const offlineMessage = t`Lectures need a connection to play.`;
  const header = (
    <ScreenHeader
      title={lecture?.title}
      subtitle={
        lecture &&
        joinDetails(i18n, [t`Lecture ${position} of ${lectureCount}`, course?.teacher.displayName])
      }
    />
  );

  // Only the stream request decides this, because the cached course may be out of date.
  if (refusal) {
    const access = getDeniedAccess(refusal);
    return (
      <Screen header={header}>
        {access ? (
          <LockedState access={access} courseId={course?.id} />
        ) : (
          <ErrorState error={refusal} onRetry={() => playback.retry()} />
        )}
      </Screen>
    );
  }

  // When neither the video nor the lecture list loaded, one message and one retry serve both.
  const courseError = course ? null : getBlockingError(courseQuery);
  if (hasFailed && courseError) {
    const reloadLecture = (): void => {
      playback.retry();
      void courseQuery.refetch();
    };
    return (
      <Screen header={header} offlineMessage={offlineMessage}>
        <ErrorState error={courseError} onRetry={reloadLecture} />
      </Screen>
    );
  }

  return (
    <Screen
      offlineMessage={offlineMessage}
      header={
        <>
          <VideoPane playback={playback} onPlayNext={playNext} />
          {header}
        </>
      }
    >
      {course && lecture ? (
        <LectureList
          course={course}
          playingLectureId={lectureId}
          onSelect={(selectedLecture) => switchLecture(course, selectedLecture)}
          onRefresh={courseQuery.refetch}
          header={
            <View className="gap-1 pb-2">
              <LectureChips course={course} lecture={lecture} playback={playback} />
              <SectionTitle title={t`Lectures`}>
                {playNext && <Button variant="link" label={t`Next lecture`} onPress={playNext} />}
              </SectionTitle>
            </View>
          }
        />
      ) : (
        <QueryView query={courseQuery}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
