import { executeStatement, queryRows } from '../../database/query.ts';
import { runInTransaction } from '../../database/transaction.ts';
import type { Job } from '../../jobs/job.ts';
import { enqueueFileDeletion } from './deletion.ts';
import { getUploadKey } from './storage.ts';

const MAX_IDLE_DAYS = 7;
// Longer than an upload lasts, so a phone that returns after that can still restart its upload.
const ABANDONED_REEL_DAYS = 30;

export const deleteIdleUploadsJob: Job = {
  name: 'delete_idle_uploads',
  schedule: '10 * * * *',
  async run({ pool }) {
    await runInTransaction(pool, async (client) => {
      const uploads = await queryRows<{ id: string }>(
        client,
        `DELETE FROM uploads
         WHERE status <> 'processing' AND updated_at < now() - make_interval(days => $1)
         RETURNING id`,
        [MAX_IDLE_DAYS],
      );
      await enqueueFileDeletion(
        client,
        uploads.map((upload) => getUploadKey(upload.id)),
      );
    });
    await executeStatement(
      pool,
      `DELETE FROM reels
       WHERE status = 'uploading' AND created_at < now() - make_interval(days => $1)
         AND NOT EXISTS (SELECT FROM uploads WHERE target_id = reels.id)`,
      [ABANDONED_REEL_DAYS],
    );
  },
};
