import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import type { Context } from '../context.ts';
import type { Job } from './job.ts';

/** Jobs that share one runner and its slots. */
export interface JobGroup {
  jobs: Job[];
  concurrency: number;
}

export interface Worker {
  /** Resolves when any runner has ended, whether by `stop` or by a fault. */
  ended: Promise<void>;
  /** Aborts long jobs, which run again later, and waits for the others. */
  stop(): Promise<void>;
}

export function groupJobs(jobs: Job[]): JobGroup[] {
  const shortJobs = jobs.filter((job) => !job.isLongRunning && !job.callsExternalService);
  return [
    { jobs: shortJobs, concurrency: 4 },
    { jobs: jobs.filter((job) => job.isLongRunning), concurrency: 1 },
    { jobs: jobs.filter((job) => job.callsExternalService), concurrency: 2 },
  ].filter((group) => group.jobs.length > 0);
}

export function createRunnerOptions(context: Context, jobs: Job[]): RunnerOptions {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = (payload, helpers) => job.run(context, payload as never, helpers);
  }
  const logger = new WorkerLogger(() => (level: string, message: string) => {
    if (level === 'error') context.logger.error(message);
    else if (level === 'warning') context.logger.warn(message);
    else context.logger.debug(message);
  });
  return { pgPool: context.pool, taskList, logger, noHandleSignals: true };
}

function startRunner(context: Context, { jobs, concurrency }: JobGroup): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return run({
    ...createRunnerOptions(context, jobs),
    concurrency,
    parsedCronItems: parseCronItems(cronItems),
    // Only long jobs watch the abort signal, and they would not finish in a grace period.
    gracefulShutdownAbortTimeout: 0,
  });
}

export async function startWorker(context: Context, groups: JobGroup[]): Promise<Worker> {
  const runners = await Promise.all(groups.map((group) => startRunner(context, group)));
  return {
    // graphile-worker has logged the reason of a rejection.
    ended: Promise.race(runners.map((runner) => runner.promise.catch(() => {}))),
    // `stop` rejects for a runner that has already ended.
    stop: async () => void (await Promise.allSettled(runners.map((runner) => runner.stop()))),
  };
}
