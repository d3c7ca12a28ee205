export interface PartRequest {
  fileName: string;
  offset: number;
  byteCount: number;
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(bytesSent: number): void;
}

/** A file on this phone could not be moved, read or written. */
export class UploadFileError extends Error {}

/** Keeps the files of the upload queue, and sends their parts without loading a whole file. */
export interface UploadFiles {
  /** Measures a picker's asset, whose `duration` is in a unit that depends on the platform. */
  measurePickedFile(asset: {
    uri: string;
    duration?: number | null;
  }): Promise<{ sizeBytes: number; durationSec: number }>;
  /** Deletes the picker's temporary copy, if `keepFile` has not moved it. */
  discardPickedFile(uri: string): void;
  /** Moves a picked file to storage that the system does not clear. */
  keepFile(uri: string, fileName: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
  /**
   * PUTs a range of a kept file, and resolves with any HTTP status. Rejects with an
   * UploadFileError if the range cannot be read, and with another error if no reply arrives.
   */
  sendPart(request: PartRequest): Promise<{ status: number; body: string }>;
}
