import type { Pool } from 'pg';
import { queryOptionalRow, queryRows } from '../../src/database/query.ts';
import { physicsCourse } from './courses/physics.ts';
import { createDemoSchool, DEMO_STUDENT } from './school.ts';
import type { DemoServer } from './users.ts';

/**
 * Loads the demo data into a database that has no users. The table `demo_data_loading` exists only
 * during the load, so finding it means that the last load was interrupted and must start again.
 */
export async function loadDemoDataOnce(server: DemoServer): Promise<void> {
  const { pool } = server;
  if (await queryOptionalRow(pool, "SELECT WHERE to_regclass('demo_data_loading') IS NOT NULL")) {
    await pool.query('TRUNCATE users, rate_limits CASCADE');
  }
  if (await queryOptionalRow(pool, 'SELECT FROM users LIMIT 1')) return;

  console.log('Loading the demo data. This takes about a minute, once.');
  await pool.query('CREATE TABLE IF NOT EXISTS demo_data_loading ()');
  await createDemoSchool(server);
  // Without this, the demo users would have to wait for the resend delay before signing in.
  await pool.query('DELETE FROM rate_limits');
  await keepExistingData(pool);
}

/** Marks whatever the database holds as data to keep. */
export async function keepExistingData(pool: Pool): Promise<void> {
  await pool.query('DROP TABLE IF EXISTS demo_data_loading');
}

/** The test logins, and one unused code of each course. */
export async function describeLogins(pool: Pool): Promise<string> {
  const codes = await queryRows<{ code: string; title: string }>(
    pool,
    `SELECT DISTINCT ON (course.created_at) code, title
     FROM subscription_codes JOIN courses course ON course.id = course_id
     WHERE redeemed_by IS NULL AND revoked_at IS NULL AND expires_at IS NULL AND course.published
     ORDER BY course.created_at DESC LIMIT 6`,
  );
  return [
    'Test logins (the sign-in code is printed here; any other number makes a new account):',
    `  Student  ${DEMO_STUDENT.phone}`,
    `  Teacher  ${physicsCourse.teacher.phone}`,
    'Unused subscription codes:',
    ...codes.map(({ code, title }) => `  ${code}  ${title}`),
  ].join('\n');
}
