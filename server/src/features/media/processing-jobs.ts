import type { Context } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { enqueueJob } from '../../jobs/enqueue.ts';
import type { Job } from '../../jobs/job.ts';
import { ProcessingFailure } from './processing-failure.ts';
import { markVideoFailed, processVideo } from './processing.ts';
import { recordHeartbeat, refundRun, selectStaleUploads, startRun } from './upload-queries.ts';

const MAX_RUN_COUNT = 3;
const HEARTBEATS_PER_TIMEOUT = 8;

/** `signal` aborts once the upload is deleted or another run has finished it. */
function startHeartbeat(
  { pool, config, logger }: Context,
  uploadId: string,
): { signal: AbortSignal; stop(): void } {
  const controller = new AbortController();
  const sendHeartbeat = async (): Promise<void> => {
    try {
      if (!(await recordHeartbeat(pool, uploadId))) controller.abort();
    } catch (error) {
      logger.warn({ err: error, uploadId }, 'Heartbeat failed');
    }
  };
  const intervalMs = (config.JOB_HEARTBEAT_TIMEOUT_SEC * 1000) / HEARTBEATS_PER_TIMEOUT;
  const timer = setInterval(sendHeartbeat, intervalMs);
  return { signal: controller.signal, stop: () => clearInterval(timer) };
}

export const processVideoJob: Job<{ uploadId: string }> = {
  name: 'process_video',
  isLongRunning: true,
  async run(context, { uploadId }, { abortSignal: shutdownSignal }) {
    const upload = await startRun(context.pool, uploadId);
    if (!upload) return;
    // Counting at the start also stops a file whose encode kills the worker every time.
    if (upload.runCount > MAX_RUN_COUNT) {
      await markVideoFailed(context, upload, 'processing_error');
      return;
    }

    const heartbeat = startHeartbeat(context, uploadId);
    try {
      await processVideo(context, upload, AbortSignal.any([shutdownSignal, heartbeat.signal]));
    } catch (error) {
      if (error instanceof ProcessingFailure) {
        context.logger.warn({ uploadId, reason: error.message }, 'Video was not processed');
        await markVideoFailed(context, upload, error.reason);
        return;
      }
      if (shutdownSignal.aborted) await refundRun(context.pool, uploadId);
      const isStillNeeded = await recordHeartbeat(context.pool, uploadId);
      if (isStillNeeded) throw error;
    } finally {
      heartbeat.stop();
    }
  },
};

/** The job key replaces a job that is still waiting, and adds one beside a job that is locked. */
export async function enqueueProcessing(database: Database, uploadId: string): Promise<void> {
  const jobKey = `${processVideoJob.name}:${uploadId}`;
  await enqueueJob(database, processVideoJob.name, { uploadId }, { jobKey });
}

/** graphile-worker itself would leave a killed worker's job locked for 4 hours. */
export const recoverStaleVideosJob: Job = {
  name: 'recover_stale_videos',
  schedule: '* * * * *',
  async run({ pool, config }) {
    const uploads = await selectStaleUploads(pool, config.JOB_HEARTBEAT_TIMEOUT_SEC);
    for (const upload of uploads) await enqueueProcessing(pool, upload.id);
  },
};
