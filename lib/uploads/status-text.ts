import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { joinDetails } from '../format/bidi';
import { formatFileSize, formatSentSize } from './file-size';
import type { UploadJob } from './jobs';
import type { Transfer } from './progress';

function formatTimeLeft(i18n: I18n, remainingSec: number): string {
  if (remainingSec < 60) return i18n.t(msg`Under a minute left`);
  const minuteCount = Math.round(remainingSec / 60);
  if (minuteCount < 120) {
    return i18n.t(
      msg`${plural(minuteCount, { one: '1 minute left', other: `${minuteCount} minutes left` })}`,
    );
  }
  const hourCount = Math.round(minuteCount / 60);
  return i18n.t(
    msg`${plural(hourCount, { one: '1 hour left', other: `${hourCount} hours left` })}`,
  );
}

function describeQueuedJob(i18n: I18n, transfer: Transfer | null, isOnline: boolean): string {
  if (!isOnline) return i18n.t(msg`Waiting for a connection`);
  if (!transfer) return i18n.t(msg`Waiting for its turn`);
  if (transfer.isRetrying) return i18n.t(msg`Retrying…`);
  if (transfer.remainingSec === undefined) return i18n.t(msg`Uploading…`);
  return formatTimeLeft(i18n, transfer.remainingSec);
}

/** The line under a job's title. `transfer` is null unless this job is running. */
export function describeUploadStatus(
  i18n: I18n,
  job: UploadJob,
  transfer: Transfer | null,
  isOnline: boolean,
): string {
  const sentSize = formatSentSize((transfer ?? job).bytesSent, job.totalBytes);
  const totalSize = formatFileSize(job.totalBytes);
  switch (job.state) {
    case 'queued':
      return joinDetails(i18n, [sentSize, describeQueuedJob(i18n, transfer, isOnline)]);
    case 'paused':
      return joinDetails(i18n, [sentSize, i18n.t(msg`Paused`)]);
    case 'processing':
      return i18n.t(msg`Uploaded. Preparing the video…`);
    case 'done':
      return joinDetails(i18n, [totalSize, i18n.t(msg`Ready`)]);
    case 'failed':
      return joinDetails(i18n, [totalSize, i18n.t(msg`Upload failed`)]);
  }
}
