import { create } from 'zustand';
import type { UploadJob } from './jobs';

const UPDATE_INTERVAL_MS = 250;
const RATE_WINDOW_MS = 30_000;
const MIN_MEASURED_MS = 2000;

export interface Transfer {
  jobId: string;
  bytesSent: number;
  totalBytes: number;
  /** Undefined until the rate is known. */
  remainingSec?: number;
  /** True during the delay before a retry. */
  isRetrying?: boolean;
}

/** The running job's progress. It is apart from the jobs, so it re-renders only what shows it. */
export const transferStore = create<{ transfer: Transfer | null }>()(() => ({ transfer: null }));

export function publishTransfer(job: UploadJob, details: Partial<Transfer> = {}): void {
  const { id: jobId, bytesSent, totalBytes } = job;
  transferStore.setState({ transfer: { jobId, bytesSent, totalBytes, ...details } });
}

/** Returns the function that publishes a job's `bytesSent`, with the time left at the recent rate. */
export function createProgressReporter(job: UploadJob): (bytesSent: number) => void {
  let samples: { timeMs: number; bytesSent: number }[] = [];
  return (bytesSent) => {
    const timeMs = Date.now();
    samples = samples.filter((sample) => Math.abs(timeMs - sample.timeMs) <= RATE_WINDOW_MS);
    if (Math.abs(timeMs - (samples.at(-1)?.timeMs ?? 0)) < UPDATE_INTERVAL_MS) return;

    const [first = { timeMs, bytesSent }] = samples;
    samples.push({ timeMs, bytesSent });
    const measuredMs = timeMs - first.timeMs;
    const measuredBytes = bytesSent - first.bytesSent;
    const remainingSec =
      measuredMs >= MIN_MEASURED_MS && measuredBytes > 0
        ? Math.ceil(((job.totalBytes - bytesSent) * measuredMs) / measuredBytes / 1000)
        : undefined;
    publishTransfer(job, { bytesSent, remainingSec });
  };
}

/** Rounds down, so 100 means that every byte was sent. */
export function getSentPercentage(bytesSent: number, totalBytes: number): number {
  return Math.floor((100 * bytesSent) / totalBytes);
}
