import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useOpenThread } from '@/hooks/chat/useOpenThread';
import type { Schemas } from '@/lib/api/types';
import { describeLock } from '@/lib/courses/access';
import { findLectureToContinue } from '@/lib/courses/content';
import { openRedeem } from '@/lib/navigation';

/** The footer of Course Detail, which depends on the user's access. */
export function CourseActions({ course }: { course: Schemas['CourseDetail'] }): ReactNode {
  const { t, i18n } = useLingui();
  const { openThread, isOpening } = useOpenThread();

  if (course.access === 'owner') {
    return (
      <Button
        label={t`Manage course`}
        icon="create-outline"
        onPress={() => router.navigate(`/teacher/courses/${course.id}`)}
      />
    );
  }
  if (!course.hasAccess) {
    return (
      <Button
        label={describeLock(i18n, course.access).actionLabel}
        icon="ticket-outline"
        onPress={() => openRedeem({ courseId: course.id })}
      />
    );
  }

  const nextLecture = findLectureToContinue(course.lectures);
  const hasStarted = course.lectures.some((lecture) => lecture.positionSec > 0);
  return (
    <View className="flex-row gap-2">
      {nextLecture && (
        <Button
          label={hasStarted ? t`Continue watching` : t`Start watching`}
          onPress={() => router.navigate(`/lectures/${nextLecture.id}`)}
          className="flex-1"
        />
      )}
      <Button
        variant="secondary"
        label={t`Ask the teacher`}
        isLoading={isOpening}
        onPress={() => openThread({ courseId: course.id })}
        className="flex-1"
      />
    </View>
  );
}
