import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
} from '../../database/query.ts';
import type { FailureReason, NewUpload, UploadRow, UploadStatus } from './schemas.ts';
import type { TargetReference } from './targets.ts';

const UPLOAD_COLUMNS_SQL = `id, target_type AS "targetType", target_id AS "targetId",
  total_bytes AS "totalBytes", status, failure_reason AS "failureReason"`;

export function insertUpload(
  database: Database,
  ownerId: string,
  upload: NewUpload,
): Promise<UploadRow> {
  return queryRow<UploadRow>(
    database,
    `INSERT INTO uploads (owner_id, target_type, target_id, total_bytes) VALUES ($1, $2, $3, $4)
     RETURNING ${UPLOAD_COLUMNS_SQL}`,
    [ownerId, upload.targetType, upload.targetId, upload.totalBytes],
  );
}

export function selectOwnUpload(
  database: Database,
  ownerId: string,
  id: string,
): Promise<UploadRow | undefined> {
  return queryOptionalRow<UploadRow>(
    database,
    `SELECT ${UPLOAD_COLUMNS_SQL} FROM uploads WHERE id = $1 AND owner_id = $2`,
    [id, ownerId],
  );
}

export function deleteTargetUpload(
  database: Database,
  target: TargetReference,
): Promise<UploadRow | undefined> {
  return queryOptionalRow<UploadRow>(
    database,
    `DELETE FROM uploads WHERE target_id = $1 AND target_type = $2 RETURNING ${UPLOAD_COLUMNS_SQL}`,
    [target.targetId, target.targetType],
  );
}

/** Restarts the idle period. Returns false if the upload no longer takes parts. */
export async function touchUpload(database: Database, id: string): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    "UPDATE uploads SET updated_at = now() WHERE id = $1 AND status = 'uploading'",
    [id],
  );
  return rowCount > 0;
}

/** Returns false, and changes nothing, unless the upload exists with the status `from`. */
export async function changeUploadStatus(
  database: Database,
  id: string,
  change: { from: UploadStatus; to: UploadStatus; failureReason?: FailureReason },
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `UPDATE uploads SET status = $3, failure_reason = $4, heartbeat_at = now(), updated_at = now()
     WHERE id = $1 AND status = $2`,
    [id, change.from, change.to, change.failureReason],
  );
  return rowCount > 0;
}

/** Counts the start of an encode. Returns undefined if the upload no longer needs one. */
export function startRun(
  database: Database,
  id: string,
): Promise<(UploadRow & { runCount: number }) | undefined> {
  return queryOptionalRow(
    database,
    `UPDATE uploads SET run_count = run_count + 1, heartbeat_at = now()
     WHERE id = $1 AND status = 'processing' RETURNING ${UPLOAD_COLUMNS_SQL}, run_count AS "runCount"`,
    [id],
  );
}

export async function refundRun(database: Database, id: string): Promise<void> {
  await executeStatement(database, 'UPDATE uploads SET run_count = run_count - 1 WHERE id = $1', [
    id,
  ]);
}

/** Returns false if the upload no longer needs an encode. */
export async function recordHeartbeat(database: Database, id: string): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    "UPDATE uploads SET heartbeat_at = now() WHERE id = $1 AND status = 'processing'",
    [id],
  );
  return rowCount > 0;
}

export function selectStaleUploads(
  database: Database,
  timeoutSec: number,
): Promise<{ id: string }[]> {
  return queryRows(
    database,
    `SELECT id FROM uploads
     WHERE status = 'processing' AND heartbeat_at < now() - make_interval(secs => $1)
     ORDER BY updated_at`,
    [timeoutSec],
  );
}
