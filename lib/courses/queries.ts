import { invalidateQueryGroups, queryClient } from '../api/query-client';

export const COURSE_DETAIL_KEY = ['courses', 'detail'] as const;
export const OWN_COURSES_KEY = ['courses', 'own'] as const;

/** Refreshes what shows the user's progress or access, without reloading the catalogue. */
export async function invalidateOwnCourses(): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: COURSE_DETAIL_KEY }),
    queryClient.invalidateQueries({ queryKey: OWN_COURSES_KEY }),
    invalidateQueryGroups('progress'),
  ]);
}
