import type { Database } from '../../database/query.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import { createPage, type Page } from '../../http/pagination.ts';
import { assertAccess, loadCourseAccess } from '../access/course-access.ts';
import type { Session } from '../accounts/sessions.ts';
import type { OpenThreadInput, Thread, ThreadQuery } from './schemas.ts';
import {
  type Membership,
  selectMembership,
  selectThread,
  selectThreads,
  upsertThread,
} from './thread-queries.ts';

/** Throws a 404 unless the caller is one of the thread's two participants. */
export async function requireMembership(
  database: Database,
  session: Session,
  threadId: string,
): Promise<Membership> {
  const membership = await selectMembership(database, session, threadId);
  if (!membership) throw createNotFoundError('Thread', threadId);
  return membership;
}

export async function loadThread(
  database: Database,
  session: Session,
  threadId: string,
): Promise<Thread> {
  const thread = await selectThread(database, session, threadId);
  if (!thread) throw createNotFoundError('Thread', threadId);
  return thread;
}

export async function listThreads(
  database: Database,
  session: Session,
  query: ThreadQuery,
): Promise<Page<Thread>> {
  const threads = await selectThreads(database, session, query);
  return createPage(threads, query.limit, (thread) => [thread.activeAt, thread.id]);
}

/** Returns the one thread of a student and a course, and creates it on first use. */
export async function openThread(
  database: Database,
  session: Session,
  { courseId, studentId = session.userId }: OpenThreadInput,
): Promise<Thread> {
  const { access, teacherId } = await loadCourseAccess(database, session, courseId);
  assertAccess(access, courseId);
  if (studentId === teacherId && access === 'owner') {
    throw new ApiError(400, 'invalid_input', 'studentId: must name a student of the course');
  }
  if (studentId !== session.userId && access !== 'owner') {
    throw new ApiError(403, 'forbidden', `studentId is for the teacher of courseId=${courseId}`);
  }

  const openedBy = session.userId;
  const threadId = await upsertThread(database, { courseId, studentId, teacherId, openedBy });
  if (!threadId) throw createNotFoundError('Student', studentId);
  return loadThread(database, session, threadId);
}
