import type { JobHelpers } from 'graphile-worker';
import type { Context } from '../context.ts';

/** A background job. A job can run more than once, so `run` must be idempotent. */
export interface Job<Payload = never> {
  name: string;
  /** A cron expression in UTC, for a job that runs on a schedule. */
  schedule?: string;
  /** Long jobs run one at a time in their own pool, so they never delay the short ones. */
  isLongRunning?: boolean;
  /** These jobs have their own slots too, so a hanging service delays no other job. */
  callsExternalService?: boolean;
  run(context: Context, payload: Payload, helpers: JobHelpers): Promise<void>;
}
