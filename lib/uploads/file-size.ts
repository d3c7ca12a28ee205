import { isolateLtr } from '../format/bidi';
import { formatCount } from '../format/numbers';

export const MEBIBYTE = 1024 ** 2;

/** One decimal below 10 MB, and never 0 for a file that has any bytes. */
function formatMegabytes(byteCount: number): string {
  const megabytes = byteCount / MEBIBYTE;
  if (megabytes >= 10) return formatCount(Math.round(megabytes));
  return String(Math.ceil(megabytes * 10) / 10);
}

/** "500 MB" */
export function formatFileSize(byteCount: number): string {
  return isolateLtr(`${formatMegabytes(byteCount)} MB`);
}

/** "310 / 500 MB" */
export function formatSentSize(bytesSent: number, totalBytes: number): string {
  return isolateLtr(`${formatMegabytes(bytesSent)} / ${formatMegabytes(totalBytes)} MB`);
}
