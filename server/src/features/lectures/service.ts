import type { Pool } from 'pg';
import type { Database } from '../../database/query.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import { requireCourseOwner } from '../access/course-access.ts';
import type { Session } from '../accounts/sessions.ts';
import { enqueueMediaDeletion } from '../media/deletion.ts';
import { deleteTargetNotifications } from '../notifications/service.ts';
import {
  deleteLectureRow,
  insertLecture,
  lockCourse,
  selectLectureById,
  selectLectureIds,
  updateLecturePositions,
  updateLectureRow,
} from './queries.ts';
import {
  type Lecture,
  type LectureChanges,
  type LectureInput,
  MAX_LECTURE_COUNT,
} from './schemas.ts';

async function loadOwnLecture(database: Database, session: Session, id: string): Promise<Lecture> {
  const lecture = await selectLectureById(database, id);
  if (!lecture) throw createNotFoundError('Lecture', id);
  await requireCourseOwner(database, session, lecture.courseId);
  return lecture;
}

export function createLecture(
  pool: Pool,
  session: Session,
  courseId: string,
  input: LectureInput,
): Promise<Lecture> {
  return runInTransaction(pool, async (client) => {
    await requireCourseOwner(client, session, courseId);
    await lockCourse(client, courseId);
    const lectureCount = (await selectLectureIds(client, courseId)).length;
    if (lectureCount >= MAX_LECTURE_COUNT) {
      throw new ApiError(
        409,
        'lecture_limit_reached',
        `courseId=${courseId} has the maximum of ${MAX_LECTURE_COUNT} lectures`,
      );
    }
    return insertLecture(client, { ...input, courseId, position: lectureCount + 1 });
  });
}

export async function updateLecture(
  pool: Pool,
  session: Session,
  id: string,
  changes: LectureChanges,
): Promise<Lecture> {
  await loadOwnLecture(pool, session, id);
  const lecture = await updateLectureRow(pool, id, changes);
  if (!lecture) throw createNotFoundError('Lecture', id);
  return lecture;
}

export function deleteLecture(pool: Pool, session: Session, id: string): Promise<void> {
  return runInTransaction(pool, async (client) => {
    const { courseId } = await loadOwnLecture(client, session, id);
    await lockCourse(client, courseId);
    await deleteLectureRow(client, id);
    await updateLecturePositions(client, await selectLectureIds(client, courseId));
    await deleteTargetNotifications(client, id);
    await enqueueMediaDeletion(client, id);
  });
}

export function reorderLectures(
  pool: Pool,
  session: Session,
  courseId: string,
  lectureIds: string[],
): Promise<void> {
  return runInTransaction(pool, async (client) => {
    await requireCourseOwner(client, session, courseId);
    await lockCourse(client, courseId);
    const currentIds = new Set(await selectLectureIds(client, courseId));
    if (lectureIds.length !== currentIds.size || !lectureIds.every((id) => currentIds.has(id))) {
      throw new ApiError(
        409,
        'lecture_order_stale',
        `lectureIds must list exactly the ${currentIds.size} current lectures of courseId=${courseId}`,
      );
    }
    await updateLecturePositions(client, lectureIds);
  });
}
