import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import type { Context } from '../context.ts';
import type { Job } from './job.ts';

const SHORT_JOB_CONCURRENCY = 4;

export function createRunnerOptions(context: Context, jobs: Job[]): RunnerOptions {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = (payload, helpers) => job.run(context, payload as never, helpers);
  }
  const logger = new WorkerLogger(() => (level: string, message: string) => {
    context.logger[level === 'error' ? 'error' : 'debug'](message);
  });
  return { pgPool: context.pool, taskList, logger, noHandleSignals: true };
}

/** Starts running `jobs` and returns the function that stops them. */
export async function startWorker(context: Context, jobs: Job[]): Promise<() => Promise<void>> {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  const shortJobs = jobs.filter((job) => !job.isLongRunning);
  const longJobs = jobs.filter((job) => job.isLongRunning);
  const runners = [
    await run({
      ...createRunnerOptions(context, shortJobs),
      concurrency: SHORT_JOB_CONCURRENCY,
      parsedCronItems: parseCronItems(cronItems),
    }),
    await run({ ...createRunnerOptions(context, longJobs), concurrency: 1, parsedCronItems: [] }),
  ];
  return async () => {
    await Promise.all(runners.map((runner) => runner.stop()));
  };
}
