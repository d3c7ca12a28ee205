import type { Schemas } from '../api/types';

type CourseDetail = Schemas['CourseDetail'];
type CourseLecture = Schemas['CourseLecture'];

/** The lectures as students see and number them. The owner's reply also has unfinished uploads. */
export function getReadyLectures(course: CourseDetail): CourseLecture[] {
  return course.lectures
    .filter((lecture) => lecture.status === 'ready')
    .map((lecture, index) => ({ ...lecture, position: index + 1 }));
}

export function getPublishedQuizzes(course: CourseDetail): Schemas['CourseQuiz'][] {
  return course.quizzes.filter((quiz) => quiz.published);
}

export function isLectureLocked(course: CourseDetail, lecture: CourseLecture): boolean {
  return !lecture.isFree && !course.hasAccess;
}

/** The first lecture that is not completed, at or after the furthest one that was started. */
export function findLectureToContinue(lectures: CourseLecture[]): CourseLecture | undefined {
  const furthestStarted = lectures.filter((lecture) => lecture.positionSec > 0).at(-1);
  const remaining = lectures.filter((lecture) => !lecture.completed);
  const startPosition = furthestStarted?.position ?? 1;
  return remaining.find((lecture) => lecture.position >= startPosition) ?? remaining[0];
}
