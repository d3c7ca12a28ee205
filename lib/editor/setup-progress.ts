import type { Schemas } from '../api/types';

type Course = Schemas['DashboardCourse'];

export const SETUP_STEPS = ['course', 'lecture', 'publish', 'codes'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export interface SetupProgress {
  /** The course that is furthest along. */
  courseId: string | undefined;
  completedSteps: SetupStep[];
}

function getCompletedSteps(course: Course): SetupStep[] {
  const isCompleted = {
    course: true,
    lecture: course.lectureCount > 0,
    publish: course.published,
    codes: course.hasCodes,
  };
  return SETUP_STEPS.filter((step) => isCompleted[step]);
}

/** A new teacher's progress to a first course that students can join, or null once there is one. */
export function getSetupProgress(courses: Course[]): SetupProgress | null {
  if (courses.some((course) => course.studentCount > 0)) return null;
  let progress: SetupProgress = { courseId: undefined, completedSteps: [] };
  for (const course of courses) {
    const completedSteps = getCompletedSteps(course);
    if (completedSteps.length > progress.completedSteps.length) {
      progress = { courseId: course.id, completedSteps };
    }
  }
  return progress.completedSteps.length < SETUP_STEPS.length ? progress : null;
}
