import { type Database, queryRows } from '../../database/query.ts';
import { enqueueJob } from '../../jobs/enqueue.ts';
import type { Job } from '../../jobs/job.ts';
import { getNoteDirectoryKey, getUploadKey, getVideoKey, removeKey } from './storage.ts';

export const deleteFilesJob: Job<{ keys: string[] }> = {
  name: 'delete_media_files',
  async run({ config }, { keys }) {
    for (const key of keys) await removeKey(config, key);
  },
};

export async function enqueueFileDeletion(database: Database, keys: string[]): Promise<void> {
  if (keys.length > 0) await enqueueJob(database, deleteFilesJob.name, { keys });
}

/**
 * Deletes the uploads of a lecture or reel and enqueues the removal of all its files. Call it in
 * the transaction that deletes the target, after the target's row is locked or deleted.
 */
export async function enqueueMediaDeletion(client: Database, targetId: string): Promise<void> {
  const uploads = await queryRows<{ id: string }>(
    client,
    'DELETE FROM uploads WHERE target_id = $1 RETURNING id',
    [targetId],
  );
  await enqueueFileDeletion(client, [
    getVideoKey(targetId),
    getNoteDirectoryKey(targetId),
    ...uploads.map((upload) => getUploadKey(upload.id)),
  ]);
}
