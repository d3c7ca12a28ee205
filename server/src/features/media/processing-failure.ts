import type { FailureReason } from './schemas.ts';

/** A failure that another run on the same file would repeat, so it is not retried. */
export class ProcessingFailure extends Error {
  constructor(
    readonly reason: FailureReason,
    detail: string,
  ) {
    super(`${reason}: ${detail}`);
  }
}
