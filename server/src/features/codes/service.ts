import { randomUUID } from 'node:crypto';
import type { Pool, PoolClient } from 'pg';
import { runInTransaction } from '../../database/transaction.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { requireCourseOwner } from '../access/course-access.ts';
import type { Session } from '../accounts/sessions.ts';
import { generateCode } from './code-text.ts';
import {
  deleteCodeDevices,
  insertCodes,
  lockCodeById,
  markCodeRevoked,
  selectCodeById,
  selectCourseCodes,
} from './queries.ts';
import type { CodeBatchInput, SubscriptionCode } from './schemas.ts';

export function createCodeBatch(
  pool: Pool,
  session: Session,
  courseId: string,
  input: CodeBatchInput,
): Promise<SubscriptionCode[]> {
  return runInTransaction(pool, async (client) => {
    await requireCourseOwner(client, session, courseId);
    const batch = { ...input, id: randomUUID(), courseId, teacherId: session.userId };
    // A second iteration runs only if a random code collides with an existing one.
    let missingCount = input.codeCount;
    while (missingCount > 0) {
      const codes = Array.from({ length: missingCount }, generateCode);
      missingCount -= await insertCodes(client, batch, codes);
    }
    return selectCourseCodes(client, courseId, batch.id);
  });
}

/** The lock orders the caller's change against a concurrent redemption or device binding. */
async function lockOwnCode(client: PoolClient, session: Session, id: string): Promise<void> {
  const code = await lockCodeById(client, id);
  if (!code) throw createNotFoundError('Code', id);
  await requireCourseOwner(client, session, code.courseId);
}

export function revokeCode(pool: Pool, session: Session, id: string): Promise<SubscriptionCode> {
  return runInTransaction(pool, async (client) => {
    await lockOwnCode(client, session, id);
    await markCodeRevoked(client, id);
    await deleteCodeDevices(client, id);
    return selectCodeById(client, id);
  });
}

export function resetCodeDevices(
  pool: Pool,
  session: Session,
  id: string,
): Promise<SubscriptionCode> {
  return runInTransaction(pool, async (client) => {
    await lockOwnCode(client, session, id);
    await deleteCodeDevices(client, id);
    return selectCodeById(client, id);
  });
}
