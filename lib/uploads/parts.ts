import { getAuthorizationHeaders, resolveApiUrl } from '../api/client';
import { ApiError } from '../api/errors';
import { getDeviceServices } from '../device/services';
import { UploadFileError } from '../device/upload-files';
import { MEBIBYTE } from './file-size';

export const PART_BYTES = 10 * MEBIBYTE;
// An iOS background session would otherwise wait for an unreachable server for days.
const STALL_TIMEOUT_MS = 90_000;

export interface Part {
  partNumber: number;
  offset: number;
  byteCount: number;
}

export function listParts(totalBytes: number): Part[] {
  return Array.from({ length: Math.ceil(totalBytes / PART_BYTES) }, (_, index) => ({
    partNumber: index + 1,
    offset: index * PART_BYTES,
    byteCount: Math.min(PART_BYTES, totalBytes - index * PART_BYTES),
  }));
}

function parseErrorReply(status: number, body: string): ApiError {
  try {
    const { code = 'service_unavailable', message } = JSON.parse(body);
    return new ApiError(status, code, message);
  } catch {
    return new ApiError(503, 'service_unavailable', `Unexpected reply with status=${status}`);
  }
}

interface SendOptions {
  fileName: string;
  uploadId: string;
  signal: AbortSignal;
  onProgress(bytesSent: number): void;
}

/** Sends one part. Rejects with an ApiError or an UploadFileError. */
export async function sendPart(
  { partNumber, offset, byteCount }: Part,
  { fileName, uploadId, signal, onProgress }: SendOptions,
): Promise<void> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  if (signal.aborted) abortRequest();
  signal.addEventListener('abort', abortRequest);
  let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);

  const reply = await getDeviceServices()
    .uploadFiles.sendPart({
      fileName,
      offset,
      byteCount,
      url: resolveApiUrl(`/uploads/${uploadId}/parts/${partNumber}`),
      headers: { ...getAuthorizationHeaders(), 'Content-Type': 'application/octet-stream' },
      signal: controller.signal,
      onProgress(bytesSent) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
        onProgress(bytesSent);
      },
    })
    .catch((error: Error) => {
      if (error instanceof UploadFileError) throw error;
      throw new ApiError(0, 'network_error', `partNumber=${partNumber} failed: ${error.message}`);
    })
    .finally(() => {
      clearTimeout(stallTimer);
      signal.removeEventListener('abort', abortRequest);
    });
  // Only 204 counts: a carrier's captive portal answers with 200.
  if (reply.status !== 204) throw parseErrorReply(reply.status, reply.body);
}
