/**
 * The first element of every query key. A mutation invalidates the groups that it affects:
 * `invalidateQueryGroups('courses', 'progress')`.
 */
export type QueryGroup =
  | 'courses' // the catalogue, course pages, teacher profiles and the teacher's dashboard
  | 'progress' // attempt history, course completion and mistakes
  | 'attempts' // single results
  | 'quizzes'
  | 'reports'
  | 'codes'
  | 'reels'
  | 'threads'
  | 'messages'
  | 'notifications'
  | 'notificationPreferences'
  | 'local'; // reads of SQLite collections

export type AppQueryKey = readonly [QueryGroup, ...unknown[]];

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: AppQueryKey;
    /** `isTransient` keeps a query, such as a search, out of the offline cache. */
    queryMeta: { isTransient?: boolean };
  }
}
