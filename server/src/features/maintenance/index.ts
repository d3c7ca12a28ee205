import { executeStatement } from '../../database/query.ts';
import type { Job } from '../../jobs/job.ts';
import type { Feature } from '../feature.ts';

const deleteExpiredRowsJob: Job = {
  name: 'delete_expired_rows',
  schedule: '20 * * * *',
  async run({ pool }) {
    // rate-limiter-flexible stores `expire` in milliseconds, from the clock of an API process.
    await executeStatement(pool, 'DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
    // An expired code stays for an hour, so a late try is told that it expired.
    await executeStatement(
      pool,
      "DELETE FROM sign_in_codes WHERE expires_at < now() - interval '1 hour'",
    );
  },
};

export const maintenanceFeature: Feature = { routes: [], jobs: [deleteExpiredRowsJob] };
