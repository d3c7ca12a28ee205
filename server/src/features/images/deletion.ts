import { rm } from 'node:fs/promises';
import type { Context } from '../../context.ts';
import { type Database, queryRows } from '../../database/query.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { enqueueJob } from '../../jobs/enqueue.ts';
import type { Job } from '../../jobs/job.ts';
import { getImagePath } from './files.ts';

// A quiz draft on a phone refers to its images before any row does.
const UNREFERENCED_RETENTION_DAYS = 90;

const IS_UNREFERENCED_SQL = `
  NOT EXISTS (SELECT FROM courses WHERE cover_key = images.key)
  AND NOT EXISTS (SELECT FROM questions WHERE image_key = images.key)
  AND NOT EXISTS (SELECT FROM messages WHERE image_key = images.key)`;

async function deleteImages(context: Context, keys: string[]): Promise<void> {
  // The files go before the commit, so a failure leaves rows to retry and no untracked file.
  await runInTransaction(context.pool, async (client) => {
    const images = await queryRows<{ key: string }>(
      client,
      `DELETE FROM images WHERE key = ANY($1) AND ${IS_UNREFERENCED_SQL} RETURNING key`,
      [keys],
    );
    for (const { key } of images) await rm(getImagePath(context.config, key), { force: true });
  });
}

export const deleteImagesJob: Job<{ keys: string[] }> = {
  name: 'delete_images',
  run: (context, { keys }) => deleteImages(context, keys),
};

export const deleteUnreferencedImagesJob: Job = {
  name: 'delete_unreferenced_images',
  schedule: '30 0 * * *',
  async run(context) {
    const images = await queryRows<{ key: string }>(
      context.pool,
      `SELECT key FROM images
       WHERE created_at < now() - make_interval(days => $1) AND ${IS_UNREFERENCED_SQL}`,
      [UNREFERENCED_RETENTION_DAYS],
    );
    await deleteImages(
      context,
      images.map((image) => image.key),
    );
  },
};

/** Enqueues the deletion of those `keys` that no course, question or message refers to by then. */
export async function enqueueImageDeletion(client: Database, keys: string[]): Promise<void> {
  if (keys.length > 0) await enqueueJob(client, deleteImagesJob.name, { keys });
}
