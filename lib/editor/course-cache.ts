import { queryClient } from '../api/query-client';
import type { Schemas } from '../api/types';
import { sumMarks } from '../builder/quiz-form';
import { COURSE_DETAIL_KEY } from '../courses/queries';

type CourseDetail = Schemas['CourseDetail'];
export type CourseLecture = Schemas['CourseLecture'];

export const DASHBOARD_KEY = ['courses', 'dashboard'] as const;

/** Reloads the Dashboard and one course. Use it for a change that the catalogue does not show. */
export function refreshTeacherCourse(courseId: string): void {
  void queryClient.invalidateQueries({ queryKey: DASHBOARD_KEY });
  void queryClient.invalidateQueries({ queryKey: [...COURSE_DETAIL_KEY, courseId] });
}

/** Shows a saved change at once, without waiting for the refetch that the caller then starts. */
export async function updateCachedCourse(
  courseId: string,
  update: (course: CourseDetail) => CourseDetail,
): Promise<void> {
  const queryKey = [...COURSE_DETAIL_KEY, courseId] as const;
  // A fetch that began before the change would otherwise undo it.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<CourseDetail>(queryKey, (course) => course && update(course));
}

export function updateCachedLectures(
  courseId: string,
  update: (lectures: CourseLecture[]) => CourseLecture[],
): Promise<void> {
  return updateCachedCourse(courseId, (course) => ({
    ...course,
    lectures: update(course.lectures),
  }));
}

/** Adds a saved quiz to its course's list, or updates its row. */
export function cacheCourseQuiz(quiz: Schemas['EditableQuiz']): Promise<void> {
  const { id, title, published, timeLimitSec, questions } = quiz;
  const summary = {
    id,
    title,
    published,
    timeLimitSec,
    questionCount: questions.length,
    maxScore: sumMarks(questions),
  };
  return updateCachedCourse(quiz.courseId, (course) => ({
    ...course,
    quizzes: course.quizzes.some((listedQuiz) => listedQuiz.id === id)
      ? course.quizzes.map((listedQuiz) =>
          listedQuiz.id === id ? { ...listedQuiz, ...summary } : listedQuiz,
        )
      : [...course.quizzes, { ...summary, attemptCount: 0, bestPercentage: null }],
  }));
}

export function cacheNewLecture({ courseId, ...lecture }: Schemas['Lecture']): Promise<void> {
  return updateCachedLectures(courseId, (lectures) => [
    ...lectures.filter(({ id }) => id !== lecture.id),
    { ...lecture, isNew: false, positionSec: 0, completed: false },
  ]);
}
