import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/lib/api/client';
import { invalidateQueryGroups } from '@/lib/api/query-client';
import { type CourseLecture, updateCachedLectures } from '@/lib/editor/course-cache';
import { renumberLectures } from '@/lib/editor/lecture-order';
import { dropTargetUploads } from '@/lib/uploads/queue';

type LectureChanges = Partial<Pick<CourseLecture, 'title' | 'isFree'>>;

async function cacheLectureChanges(
  courseId: string,
  id: string,
  changes: Partial<CourseLecture>,
): Promise<void> {
  await updateCachedLectures(courseId, (lectures) =>
    lectures.map((lecture) => (lecture.id === id ? { ...lecture, ...changes } : lecture)),
  );
  void invalidateQueryGroups('courses');
}

export function useUpdateLecture(
  courseId: string,
  id: string,
): UseMutationResult<unknown, Error, LectureChanges> {
  return useMutation({
    // Quick taps on the free toggle reach the server in order.
    scope: { id: `lecture:${id}` },
    mutationFn: (body: LectureChanges) => api.patch('/lectures/{id}', { path: { id }, body }),
    onSuccess: (_lecture, changes) => cacheLectureChanges(courseId, id, changes),
  });
}

export function useDeleteNote(courseId: string, id: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.delete('/lectures/{id}/note', { path: { id } }),
    onSuccess: () => cacheLectureChanges(courseId, id, { hasNote: false }),
  });
}

export function useDeleteLecture(
  courseId: string,
  id: string,
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.delete('/lectures/{id}', { path: { id } }),
    onSuccess: async () => {
      void dropTargetUploads(id);
      await updateCachedLectures(courseId, (lectures) =>
        renumberLectures(lectures.filter((lecture) => lecture.id !== id)),
      );
      void invalidateQueryGroups('courses', 'reports');
    },
  });
}
