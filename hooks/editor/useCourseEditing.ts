import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useErrorToast } from '@/hooks/app/useErrorToast';
import { api } from '@/lib/api/client';
import { invalidateQueryGroups } from '@/lib/api/query-client';
import type { Schemas } from '@/lib/api/types';
import { updateCachedCourse } from '@/lib/editor/course-cache';
import type { CourseFormValues } from '@/lib/editor/course-form';
import { uploadImage } from '@/lib/images';

type Course = Schemas['Course'];

async function cacheCourse(savedCourse: Course): Promise<void> {
  await updateCachedCourse(savedCourse.id, (course) => ({ ...course, ...savedCourse }));
  void invalidateQueryGroups('courses');
}

/** Returns the new cover's key, null for no cover, or undefined to keep the stored one. */
async function saveCover({
  newCover,
  coverUrl,
}: CourseFormValues): Promise<string | null | undefined> {
  if (newCover) return (await uploadImage(newCover, 'cover')).key;
  return coverUrl ? undefined : null;
}

/** Updates the course `courseId`, or without one creates a course. */
export function useSaveCourse(
  courseId: string | undefined,
): UseMutationResult<Course, Error, CourseFormValues> {
  // One id for the form, so saving again after a lost reply makes no second course.
  const [newCourseId] = useState(() => randomUUID());
  return useMutation({
    mutationFn: async (values: CourseFormValues) => {
      const { title, subject, description } = values;
      const body = { title, subject, description, coverKey: await saveCover(values) };
      return courseId
        ? api.patch('/courses/{id}', { path: { id: courseId }, body })
        : api.post('/courses', { body: { ...body, id: newCourseId } });
    },
    onSuccess: cacheCourse,
  });
}

export function useSetPublished(courseId: string): UseMutationResult<Course, unknown, boolean> {
  return useMutation({
    mutationFn: (published: boolean) =>
      api.patch('/courses/{id}', { path: { id: courseId }, body: { published } }),
    onSuccess: cacheCourse,
    onError: useErrorToast(),
  });
}
