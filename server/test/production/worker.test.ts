import { expect, test } from 'vitest';
import { recoverLockedJobsJob } from '../../src/features/health/recovery-job.ts';
import { jobs } from '../../src/features/index.ts';
import { deleteFilesJob } from '../../src/features/media/deletion.ts';
import { processVideoJob } from '../../src/features/media/processing-jobs.ts';
import { groupJobs } from '../../src/jobs/worker.ts';
import { startTestServer } from '../support/test-server.ts';

const apiServer = await startTestServer();
const combinedServer = await startTestServer({
  environment: { PROCESS_ROLE: 'all', DATABASE_POOL_SIZE: '4' },
});

test('LISTEN connections leave all of DATABASE_POOL_SIZE to requests and jobs', async () => {
  const { pool } = combinedServer.context;
  const results = await Promise.allSettled(Array.from({ length: 4 }, () => pool.connect()));
  for (const result of results) result.value?.release();
  expect(results.map((result) => result.status)).toEqual(Array(4).fill('fulfilled'));
});

test('encodes and pushes each have a runner that no other job shares', () => {
  const groups = groupJobs(jobs).map((group) => group.jobs.map((job) => job.name));
  expect(groups).toEqual(expect.arrayContaining([['process_video'], ['send_pushes']]));
});

test.each([
  { job: deleteFilesJob, lockAgeSec: 121, isLocked: false },
  { job: deleteFilesJob, lockAgeSec: 100, isLocked: true },
  { job: processVideoJob, lockAgeSec: 3600, isLocked: true },
])(
  'after recovery, $job.name with a lock of $lockAgeSec s has isLocked=$isLocked',
  async ({ job, lockAgeSec, isLocked }) => {
    const [{ id }] = await apiServer.query('SELECT id FROM graphile_worker.add_job($1)', [
      job.name,
    ]);
    await apiServer.query(
      `UPDATE graphile_worker._private_jobs
       SET locked_by = 'runner-' || id, locked_at = now() - make_interval(secs => $2) WHERE id = $1`,
      [id, lockAgeSec],
    );

    await recoverLockedJobsJob.run(apiServer.context);

    const rows = await apiServer.query(
      'SELECT locked_at IS NOT NULL AS "isLocked" FROM graphile_worker.jobs WHERE id = $1',
      [id],
    );
    expect(rows).toEqual([{ isLocked }]);
  },
);
