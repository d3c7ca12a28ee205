import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { releaseLectures } from '../lectures/release.ts';
import { enqueueFileDeletion } from './deletion.ts';
import { encodeVideo } from './encode.ts';
import { listPartNumbers } from './parts.ts';
import { probeVideo } from './probe.ts';
import { ProcessingFailure } from './processing-failure.ts';
import type { FailureReason, UploadRow } from './schemas.ts';
import { getUploadKey, getVideoKey, removeKey, resolveKey } from './storage.ts';
import { lockTarget, updateVideoState } from './targets.ts';
import { changeUploadStatus } from './upload-queries.ts';

const REEL_LIMIT = { maxDurationSec: 90, reason: 'reel_too_long' } as const;
// A small file can state any duration, and its renditions would fill the disk.
const LECTURE_LIMIT = { maxDurationSec: 8 * 3600, reason: 'lecture_too_long' } as const;

const PROBE_TIMEOUT_SEC = 120;
const BASE_ENCODE_TIMEOUT_SEC = 600;
const ENCODE_TIMEOUT_SEC_PER_VIDEO_SEC = 10;
const ASSUMED_DURATION_SEC = 3600;

function assertDuration({ targetType }: UploadRow, durationSec: number): void {
  const { maxDurationSec, reason } = targetType === 'reel' ? REEL_LIMIT : LECTURE_LIMIT;
  if (Math.round(durationSec) > maxDurationSec) {
    throw new ProcessingFailure(reason, `durationSec=${durationSec} exceeds ${maxDurationSec}`);
  }
}

async function runWithTimeout<Result>(
  timeoutSec: number,
  parentSignal: AbortSignal,
  callback: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => {
    controller.abort(new ProcessingFailure('processing_timeout', `timeoutSec=${timeoutSec}`));
  }, timeoutSec * 1000);
  try {
    return await callback(AbortSignal.any([parentSignal, controller.signal]));
  } finally {
    clearTimeout(timer);
  }
}

/** Does nothing if the upload is gone or another run has finished it. */
async function publishVideo(
  { pool, config }: Context,
  upload: UploadRow,
  outputPath: string,
  durationSec: number,
): Promise<void> {
  await runInTransaction(pool, async (client) => {
    const target = await lockTarget(client, upload);
    if (!(await changeUploadStatus(client, upload.id, { from: 'processing', to: 'ready' }))) return;

    const videoKey = getVideoKey(upload.targetId);
    const videoPath = resolveKey(config, videoKey);
    // A run that died between its rename and its commit has left a copy.
    await removeKey(config, videoKey);
    await mkdir(path.dirname(videoPath), { recursive: true });
    await rename(outputPath, videoPath);

    await updateVideoState(client, upload, { status: 'ready', videoKey, durationSec });
    if (target?.courseId) await releaseLectures(client, target.courseId);
    await enqueueFileDeletion(client, [getUploadKey(upload.id)]);
  });
}

/** Does nothing if the upload is gone or another run has finished it. */
export async function markVideoFailed(
  { pool }: Context,
  upload: UploadRow,
  failureReason: FailureReason,
): Promise<void> {
  await runInTransaction(pool, async (client) => {
    await lockTarget(client, upload);
    const change = { from: 'processing', to: 'failed', failureReason } as const;
    if (!(await changeUploadStatus(client, upload.id, change))) return;
    await updateVideoState(client, upload, { status: 'failed', failureReason });
    await enqueueFileDeletion(client, [getUploadKey(upload.id)]);
  });
}

/** Probes and encodes a completed upload, then marks its lecture or reel ready. */
export async function processVideo(
  context: Context,
  upload: UploadRow,
  abortSignal: AbortSignal,
): Promise<void> {
  const directory = resolveKey(context.config, getUploadKey(upload.id));
  const fileNames = listPartNumbers(upload.totalBytes).map(String);
  const source = await runWithTimeout(PROBE_TIMEOUT_SEC, abortSignal, (signal) =>
    probeVideo(directory, fileNames, signal),
  );
  assertDuration(upload, source.durationSec ?? 0);

  // Each run has its own output, so overlapping runs cannot mix their segments. A killed run's
  // output is removed with the upload's directory.
  const outputDirectory = `output-${randomUUID()}`;
  const outputPath = path.join(directory, outputDirectory);
  await mkdir(outputPath);
  try {
    const timeoutSec =
      BASE_ENCODE_TIMEOUT_SEC +
      ENCODE_TIMEOUT_SEC_PER_VIDEO_SEC * (source.durationSec ?? ASSUMED_DURATION_SEC);
    const durationSec = await runWithTimeout(timeoutSec, abortSignal, (signal) =>
      encodeVideo(source, { directory, fileNames, outputDirectory, signal }),
    );
    assertDuration(upload, durationSec);
    await publishVideo(context, upload, outputPath, Math.max(1, Math.round(durationSec)));
  } finally {
    await rm(outputPath, { recursive: true, force: true });
  }
}
