import { type Database, queryRow } from '../../database/query.ts';
import type { User } from './schemas.ts';

const USER_COLUMNS = `id, phone, display_name AS "displayName", role,
  teacher_status AS "teacherStatus", locale, theme, created_at AS "createdAt"`;

export function selectUserById(database: Database, id: string): Promise<User> {
  return queryRow<User>(database, `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [id]);
}
