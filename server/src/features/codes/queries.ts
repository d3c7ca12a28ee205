import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
} from '../../database/query.ts';
import { decodeTimeCursor } from '../../http/pagination.ts';
import { normalizeCode } from './code-text.ts';
import type { CodeBatchInput, CodeCounts, CodeListQuery, SubscriptionCode } from './schemas.ts';

const STATE_SQL = `CASE
  WHEN code.revoked_at IS NOT NULL THEN 'revoked'
  WHEN code.redeemed_by IS NOT NULL THEN 'active'
  WHEN code.expires_at < now() THEN 'expired'
  ELSE 'unused'
END`;

const FROM_CODES_SQL = `
  FROM subscription_codes code
  LEFT JOIN users student ON student.id = code.redeemed_by AND student.deleted_at IS NULL`;

const ISO_TIME_FORMAT_SQL = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

const SELECT_CODES_SQL = `
  SELECT code.id, code.code, code.course_id AS "courseId", code.batch_id AS "batchId",
    ${STATE_SQL} AS state, code.max_devices AS "maxDevices", code.expires_at AS "expiresAt",
    code.redeemed_at AS "redeemedAt", code.revoked_at AS "revokedAt",
    code.created_at AS "createdAt",
    CASE WHEN student.id IS NOT NULL
      THEN json_build_object('id', student.id, 'displayName', student.display_name)
    END AS student,
    (SELECT coalesce(json_agg(json_build_object(
        'platform', coalesce(device.platform, 'unknown'),
        'boundAt', to_char(binding.bound_at, ${ISO_TIME_FORMAT_SQL}),
        'lastSeenAt', to_char(greatest(device.last_seen_at, binding.bound_at), ${ISO_TIME_FORMAT_SQL})
      ) ORDER BY binding.bound_at), '[]')
      FROM code_devices binding
      LEFT JOIN devices device
        ON device.user_id = code.redeemed_by AND device.install_id = binding.install_id
      WHERE binding.code_id = code.id) AS devices
  ${FROM_CODES_SQL}`;

const NEWEST_FIRST_SQL = 'ORDER BY code.created_at DESC, code.id DESC';

// Takes the values of `getSearchValues` as $1 to $3.
const MATCHES_SEARCH_SQL = `code.course_id = $1 AND (
  $2::text IS NULL
  OR student.search_text LIKE (SELECT build_search_pattern($2))
  OR strpos(code.code, $3) > 0)`;

function getSearchValues(courseId: string, search = ''): (string | null)[] {
  return [courseId, search || null, normalizeCode(search) || null];
}

/** Selects `limit + 1` rows, for `createPage`. */
export function selectCodePage(
  database: Database,
  courseId: string,
  { search, state, cursor, limit }: CodeListQuery,
): Promise<SubscriptionCode[]> {
  return queryRows(
    database,
    `${SELECT_CODES_SQL}
     WHERE ${MATCHES_SEARCH_SQL} AND ($4::text IS NULL OR ${STATE_SQL} = $4)
       AND (code.created_at, code.id) < ($5, $6)
     ${NEWEST_FIRST_SQL} LIMIT $7`,
    [...getSearchValues(courseId, search), state, ...decodeTimeCursor(cursor), limit + 1],
  );
}

export async function countCodesByState(
  database: Database,
  courseId: string,
  search: string | undefined,
): Promise<CodeCounts> {
  const rows = await queryRows<{ state: SubscriptionCode['state']; codeCount: number }>(
    database,
    `SELECT ${STATE_SQL} AS state, count(*) AS "codeCount"
     ${FROM_CODES_SQL} WHERE ${MATCHES_SEARCH_SQL} GROUP BY 1`,
    getSearchValues(courseId, search),
  );
  const counts = { all: 0, unused: 0, active: 0, expired: 0, revoked: 0 };
  for (const { state, codeCount } of rows) {
    counts[state] = codeCount;
    counts.all += codeCount;
  }
  return counts;
}

/** Selects one batch, or without `batchId` every code of the course. */
export function selectCourseCodes(
  database: Database,
  courseId: string,
  batchId: string | undefined,
): Promise<SubscriptionCode[]> {
  return queryRows(
    database,
    `${SELECT_CODES_SQL}
     WHERE code.course_id = $1 AND ($2::uuid IS NULL OR code.batch_id = $2) ${NEWEST_FIRST_SQL}`,
    [courseId, batchId],
  );
}

export function selectCodeById(database: Database, id: string): Promise<SubscriptionCode> {
  return queryRow(database, `${SELECT_CODES_SQL} WHERE code.id = $1`, [id]);
}

/** Returns the number of inserted rows, which excludes any of `codes` that already exists. */
export function insertCodes(
  database: Database,
  batch: CodeBatchInput & { id: string; courseId: string; teacherId: string },
  codes: string[],
): Promise<number> {
  return executeStatement(
    database,
    `INSERT INTO subscription_codes (code, course_id, teacher_id, batch_id, max_devices, expires_at)
     SELECT unnest($1::text[]), $2, $3, $4, $5, $6
     ON CONFLICT (code) DO NOTHING`,
    [codes, batch.courseId, batch.teacherId, batch.id, batch.maxDevices, batch.expiresAt],
  );
}

export function lockCodeById(
  database: Database,
  id: string,
): Promise<{ courseId: string } | undefined> {
  return queryOptionalRow(
    database,
    'SELECT course_id AS "courseId" FROM subscription_codes WHERE id = $1 FOR NO KEY UPDATE',
    [id],
  );
}

export async function markCodeRevoked(database: Database, id: string): Promise<void> {
  await executeStatement(
    database,
    `WITH ended_enrollment AS (DELETE FROM enrollments WHERE code_id = $1)
     UPDATE subscription_codes SET revoked_at = now() WHERE id = $1 AND revoked_at IS NULL`,
    [id],
  );
}

export async function deleteCodeDevices(database: Database, codeId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM code_devices WHERE code_id = $1', [codeId]);
}
