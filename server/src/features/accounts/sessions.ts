import { createHash, randomBytes } from 'node:crypto';
import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
} from '../../database/query.ts';
import { ApiError } from '../../http/errors.ts';

export interface Session {
  id: string;
  userId: string;
  installId: string;
  role: 'student' | 'teacher';
}

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Replaces the device's session. The caller closes the sockets of `endedSessionId`. */
export async function createSession(
  database: Database,
  device: { userId: string; installId: string; platform: string },
): Promise<{ token: string; endedSessionId: string | undefined }> {
  const { id: deviceId } = await queryRow<{ id: string }>(
    database,
    `INSERT INTO devices (user_id, install_id, platform) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, install_id) DO UPDATE SET platform = $3, last_seen_at = now()
     RETURNING id`,
    [device.userId, device.installId, device.platform],
  );
  const endedSession = await queryOptionalRow<{ id: string }>(
    database,
    'DELETE FROM sessions WHERE device_id = $1 RETURNING id',
    [deviceId],
  );
  const token = randomBytes(32).toString('base64url');
  await executeStatement(database, 'INSERT INTO sessions (token_hash, device_id) VALUES ($1, $2)', [
    hashToken(token),
    deviceId,
  ]);
  return { token, endedSessionId: endedSession?.id };
}

export async function deleteSession(database: Database, id: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM sessions WHERE id = $1', [id]);
}

const SELECT_SESSION_SQL = `
  SELECT session.id, device.user_id AS "userId", device.install_id AS "installId", users.role,
    device.last_seen_at < now() - interval '5 minutes' AS "isLastSeenStale"
  FROM sessions session
  JOIN devices device ON device.id = session.device_id
  JOIN users ON users.id = device.user_id AND users.deleted_at IS NULL`;

type SessionRow = Session & { isLastSeenStale: boolean };

export function selectSessionById(database: Database, id: string): Promise<Session | undefined> {
  return queryOptionalRow<SessionRow>(database, `${SELECT_SESSION_SQL} WHERE session.id = $1`, [
    id,
  ]);
}

/** Returns the session of `token`, or throws a 401. */
export async function authenticateToken(database: Database, token: unknown): Promise<Session> {
  if (typeof token !== 'string') {
    throw new ApiError(401, 'unauthenticated', 'A bearer token is required');
  }
  const row = await queryOptionalRow<SessionRow>(
    database,
    `${SELECT_SESSION_SQL} WHERE session.token_hash = $1`,
    [hashToken(token)],
  );
  if (!row) throw new ApiError(401, 'unauthenticated', 'The token belongs to no active session');

  const { isLastSeenStale, ...session } = row;
  if (isLastSeenStale) {
    await executeStatement(
      database,
      'UPDATE devices SET last_seen_at = now() WHERE user_id = $1 AND install_id = $2',
      [session.userId, session.installId],
    );
  }
  return session;
}
