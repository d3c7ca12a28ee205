import type { PoolClient } from 'pg';
import { type Database, queryOptionalRow, queryRow } from '../../database/query.ts';
import { ApiError } from '../../http/errors.ts';
import type { ProfileChanges, User } from './schemas.ts';

const USER_COLUMNS_SQL = `id, phone, display_name AS "displayName", role,
  teacher_status AS "teacherStatus", locale, theme, created_at AS "createdAt"`;

/** A request can be authenticated just before its user is deleted, and run just after. */
function requireActiveUser<Row>(row: Row | undefined, userId: string): Row {
  if (!row) throw new ApiError(401, 'unauthenticated', `userId=${userId} is deleted`);
  return row;
}

export async function selectUserById(database: Database, userId: string): Promise<User> {
  const user = await queryOptionalRow<User>(
    database,
    `SELECT ${USER_COLUMNS_SQL} FROM users WHERE id = $1 AND deleted_at IS NULL`,
    [userId],
  );
  return requireActiveUser(user, userId);
}

/**
 * Holds off the user's deletion until the transaction ends, or throws a 401 if it already happened.
 * Call it before taking any other lock.
 */
export async function lockActiveUser(client: PoolClient, userId: string): Promise<void> {
  const row = await queryOptionalRow(
    client,
    'SELECT FROM users WHERE id = $1 AND deleted_at IS NULL FOR SHARE',
    [userId],
  );
  requireActiveUser(row, userId);
}

/** Waits for `lockActiveUser` and for every open transaction that added a reference to the user. */
export async function lockUserForDeletion(client: PoolClient, userId: string): Promise<User> {
  const user = await queryOptionalRow<User>(
    client,
    `SELECT ${USER_COLUMNS_SQL} FROM users WHERE id = $1 AND deleted_at IS NULL FOR UPDATE`,
    [userId],
  );
  return requireActiveUser(user, userId);
}

/** Returns the user of `phone`, locked, and creates it with `locale` and `theme` if there is none. */
export function upsertUser(
  client: PoolClient,
  { phone, locale, theme }: Pick<User, 'phone'> & Pick<ProfileChanges, 'locale' | 'theme'>,
): Promise<User> {
  return queryRow<User>(
    client,
    `INSERT INTO users (phone, locale, theme) VALUES ($1, coalesce($2, 'ar'), coalesce($3, 'system'))
     ON CONFLICT (phone) DO UPDATE SET locale = users.locale
     RETURNING ${USER_COLUMNS_SQL}`,
    [phone, locale, theme],
  );
}

export async function updateUser(
  database: Database,
  userId: string,
  changes: ProfileChanges,
): Promise<User> {
  const user = await queryOptionalRow<User>(
    database,
    `UPDATE users SET
       display_name = coalesce($2, display_name),
       locale = coalesce($3, locale),
       theme = coalesce($4, theme),
       teacher_status = CASE
         WHEN teacher_status = 'approved' OR $5::boolean IS NULL THEN teacher_status
         WHEN $5 THEN 'pending'
         ELSE 'none'
       END
     WHERE id = $1 AND deleted_at IS NULL
     RETURNING ${USER_COLUMNS_SQL}`,
    [userId, changes.displayName, changes.locale, changes.theme, changes.requestTeacherRole],
  );
  return requireActiveUser(user, userId);
}
