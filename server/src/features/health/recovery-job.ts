import { executeStatement } from '../../database/query.ts';
import type { Job } from '../../jobs/job.ts';
import { processVideoJob } from '../media/processing-jobs.ts';

/**
 * graphile-worker keeps the locks of a killed worker for 4 hours. Only an encode, which has its own
 * heartbeat, takes more than seconds. So a runner that has held any other job for
 * JOB_HEARTBEAT_TIMEOUT_SEC is dead, and its jobs can run again.
 */
export const recoverLockedJobsJob: Job = {
  name: 'recover_locked_jobs',
  schedule: '* * * * *',
  async run({ pool, config }) {
    await executeStatement(
      pool,
      `SELECT graphile_worker.force_unlock_workers(ARRAY(
         SELECT locked_by FROM graphile_worker.jobs
         WHERE task_identifier <> $1 AND locked_at < now() - make_interval(secs => $2)
       ))`,
      [processVideoJob.name, config.JOB_HEARTBEAT_TIMEOUT_SEC],
    );
  },
};
