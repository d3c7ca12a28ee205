import { executeStatement, queryRows } from '../../database/query.ts';
import { runInTransaction } from '../../database/transaction.ts';
import type { Job } from '../../jobs/job.ts';
import { eraseUserData } from './deletion.ts';
import { deleteExpiredSignInCodes } from './sign-in-codes.ts';

/** A request that began before a deletion, such as an image upload, can store a row after it. */
export const repeatRecentErasuresJob: Job = {
  name: 'repeat_recent_erasures',
  schedule: '10 * * * *',
  async run({ pool }) {
    const users = await queryRows<{ id: string }>(
      pool,
      "SELECT id FROM users WHERE deleted_at > now() - interval '1 day'",
    );
    for (const { id } of users) await runInTransaction(pool, (client) => eraseUserData(client, id));
  },
};

export const deleteExpiredSignInDataJob: Job = {
  name: 'delete_expired_sign_in_data',
  schedule: '20 * * * *',
  async run({ pool }) {
    await deleteExpiredSignInCodes(pool);
    await executeStatement(pool, 'DELETE FROM rate_limits WHERE expire <= $1', [Date.now()]);
  },
};
