import { type Database, executeStatement, queryRow, queryRows } from '../../database/query.ts';
import { createPage, decodeTimeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { buildReelStreamUrls, type StreamUrls } from '../media/stream-urls.ts';
import type { Reel } from './schemas.ts';

type ReelRow = Omit<Reel, keyof StreamUrls>;

const REEL_COLUMNS_SQL = `reel.id, reel.caption, reel.status, reel.failure_reason AS "failureReason",
  reel.duration_sec AS "durationSec", reel.created_at AS "createdAt",
  json_build_object('id', teacher.id, 'displayName', teacher.display_name) AS teacher`;

/** Whose reels a list holds. Each condition reads the user id in $4. */
const AUDIENCE_CONDITIONS_SQL = {
  everyone: "reel.status = 'ready' AND $4::uuid IS NULL",
  teacher: "reel.status = 'ready' AND reel.teacher_id = $4",
  subscriptions: `reel.status = 'ready' AND reel.teacher_id IN (
    SELECT course.teacher_id FROM enrollments JOIN courses course ON course.id = course_id
    WHERE user_id = $4)`,
  own: 'reel.teacher_id = $4',
};

function addStreamUrls(row: ReelRow): Reel {
  return { ...row, ...buildReelStreamUrls(row.id) };
}

export async function selectReelPage(
  database: Database,
  audience: keyof typeof AUDIENCE_CONDITIONS_SQL,
  userId: string | null,
  { cursor, limit }: PageQuery,
): Promise<Page<Reel>> {
  const rows = await queryRows<ReelRow>(
    database,
    `SELECT ${REEL_COLUMNS_SQL} FROM reels reel
     JOIN users teacher ON teacher.id = reel.teacher_id AND teacher.deleted_at IS NULL
     WHERE ${AUDIENCE_CONDITIONS_SQL[audience]} AND (reel.created_at, reel.id) < ($1, $2)
     ORDER BY reel.created_at DESC, reel.id DESC LIMIT $3`,
    [...decodeTimeCursor(cursor), limit + 1, userId],
  );
  return createPage(rows.map(addStreamUrls), limit, (reel) => [reel.createdAt, reel.id]);
}

export async function insertReel(
  database: Database,
  teacherId: string,
  caption: string,
): Promise<Reel> {
  const row = await queryRow<ReelRow>(
    database,
    `WITH reel AS (INSERT INTO reels (teacher_id, caption) VALUES ($1, $2) RETURNING *)
     SELECT ${REEL_COLUMNS_SQL} FROM reel JOIN users teacher ON teacher.id = reel.teacher_id`,
    [teacherId, caption],
  );
  return addStreamUrls(row);
}

export async function deleteReel(database: Database, id: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM reels WHERE id = $1', [id]);
}
