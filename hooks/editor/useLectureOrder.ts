import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { api } from '@/lib/api/client';
import { describeError } from '@/lib/api/error-messages';
import { getErrorCode } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { moveItem } from '@/lib/arrays';
import {
  type CourseLecture,
  refreshTeacherCourse,
  updateCachedLectures,
} from '@/lib/editor/course-cache';
import { applyLectureOrder } from '@/lib/editor/lecture-order';
import { playResultHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toast';

interface LectureOrder {
  lectures: CourseLecture[];
  moveLecture(fromIndex: number, toIndex: number): void;
}

/** Shows a move at once. If saving it fails, the saved order returns and a toast says why. */
export function useLectureOrder(course: Schemas['CourseDetail']): LectureOrder {
  const { t, i18n } = useLingui();
  // React state, not the query cache, so a dropped row is in place in the very next render.
  const [unsavedIds, setUnsavedIds] = useState<string[] | null>(null);
  const lectures = useMemo(
    () => (unsavedIds ? applyLectureOrder(course.lectures, unsavedIds) : course.lectures),
    [course.lectures, unsavedIds],
  );

  const saveOrder = useMutation({
    scope: { id: `lecture-order:${course.id}` },
    mutationFn: (lectureIds: string[]) =>
      api.put('/courses/{id}/lecture-order', { path: { id: course.id }, body: { lectureIds } }),
    onSuccess: async (_reply, lectureIds) => {
      await updateCachedLectures(course.id, (savedLectures) =>
        applyLectureOrder(savedLectures, lectureIds),
      );
      refreshTeacherCourse(course.id);
    },
    onError: (error) => {
      const reason =
        getErrorCode(error) === 'lecture_order_stale'
          ? t`The lectures changed on another device.`
          : describeError(i18n, error);
      showToast(t`The new order wasn't saved. ${reason}`, 'danger');
      playResultHaptic(false);
      refreshTeacherCourse(course.id);
    },
  });

  function moveLecture(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex || !lectures[toIndex]) return;
    const lectureIds = moveItem(lectures, fromIndex, toIndex).map((lecture) => lecture.id);
    setUnsavedIds(lectureIds);
    // A callback given to mutate runs only for the latest move.
    saveOrder.mutate(lectureIds, { onSettled: () => setUnsavedIds(null) });
  }

  return { lectures, moveLecture };
}
