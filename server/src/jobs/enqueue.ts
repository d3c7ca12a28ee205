import { type Database, executeStatement } from '../database/query.ts';

interface JobOptions {
  /** Replaces a pending job that has the same key. */
  jobKey?: string;
  maxAttempts?: number;
}

/** Adds a job. With a transaction's client, the job exists only if that transaction commits. */
export async function enqueueJob(
  database: Database,
  name: string,
  payload: object,
  options: JobOptions = {},
): Promise<void> {
  await executeStatement(
    database,
    'SELECT FROM graphile_worker.add_job($1, $2, job_key => $3, max_attempts => $4)',
    [name, JSON.stringify(payload), options.jobKey, options.maxAttempts],
  );
}
