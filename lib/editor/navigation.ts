import { router } from 'expo-router';

/** Opens Lecture Upload: for a new lecture, or for the video or PDF note of an existing one. */
export function openLectureUpload(
  courseId: string,
  params: { lectureId?: string; mode?: 'video' | 'note' } = {},
): void {
  router.navigate({
    pathname: '/teacher/courses/[id]/upload',
    params: { id: courseId, ...params },
  });
}

export function openNewQuiz(courseId: string): void {
  router.navigate(`/teacher/quizzes/new?courseId=${courseId}`);
}
