import type { PoolClient } from 'pg';
import { executeStatement, queryOptionalRow } from '../../database/query.ts';
import type { FailureReason, TargetType, UploadStatus } from './schemas.ts';

export interface TargetReference {
  targetType: TargetType;
  targetId: string;
}

export interface Target {
  teacherId: string;
  status: UploadStatus;
  /** Null for a reel. */
  courseId: string | null;
}

/**
 * Locks the lecture or reel that an upload is for. Every transaction that changes an upload starts
 * here, so locks are always taken in one order: course, lecture or reel, upload.
 */
export async function lockTarget(
  client: PoolClient,
  { targetType, targetId }: TargetReference,
): Promise<Target | undefined> {
  if (targetType === 'reel') {
    return queryOptionalRow<Target>(
      client,
      `SELECT teacher_id AS "teacherId", status, NULL AS "courseId"
       FROM reels WHERE id = $1 FOR NO KEY UPDATE`,
      [targetId],
    );
  }
  await executeStatement(
    client,
    'SELECT FROM courses WHERE id = (SELECT course_id FROM lectures WHERE id = $1) FOR NO KEY UPDATE',
    [targetId],
  );
  return queryOptionalRow<Target>(
    client,
    `SELECT course.teacher_id AS "teacherId", lecture.status, course.id AS "courseId"
     FROM lectures lecture JOIN courses course ON course.id = lecture.course_id
     WHERE lecture.id = $1 FOR NO KEY UPDATE OF lecture`,
    [targetId],
  );
}

interface VideoState {
  status: UploadStatus;
  failureReason?: FailureReason;
  videoKey?: string;
  durationSec?: number;
}

export async function updateVideoState(
  client: PoolClient,
  { targetType, targetId }: TargetReference,
  state: VideoState,
): Promise<void> {
  await executeStatement(
    client,
    `UPDATE ${targetType === 'reel' ? 'reels' : 'lectures'}
     SET status = $2, failure_reason = $3, video_key = $4, duration_sec = $5 WHERE id = $1`,
    [targetId, state.status, state.failureReason, state.videoKey, state.durationSec],
  );
}
