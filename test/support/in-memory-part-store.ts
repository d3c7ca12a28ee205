import { UploadFileError } from '@/lib/device/upload-files';

/**
 * Stands in for the phone's upload files and for the server's part storage. A file is only a name
 * and a size, and a part is only its range.
 */
export class InMemoryPartStore {
  /** The picker's temporary files: size in bytes, by URI. */
  pickedFiles = new Map();
  /** The names of the kept files. */
  keptFiles = new Set();
  /** The part number of every `sendPart` call, in order. */
  sentPartNumbers = [];
  /** The received `{ offset, byteCount }`, by upload id and then by part number. */
  uploads = new Map();
  /** The request that `holdCall` is holding. */
  heldRequest;
  #callOverrides = new Map();

  /** Makes the nth `sendPart` call, from 1, lose its connection, or else answer with `reply`. */
  failCall(callNumber, reply?) {
    this.#callOverrides.set(callNumber, async () => {
      if (!reply) throw new Error('Connection lost');
      return reply;
    });
  }

  /** Makes the nth `sendPart` call, from 1, wait until it is aborted. */
  holdCall(callNumber) {
    this.#callOverrides.set(callNumber, (request) => {
      this.heldRequest = request;
      return new Promise((_resolve, reject) => {
        request.signal.addEventListener('abort', () => reject(new Error('Aborted')));
      });
    });
  }

  getReceivedParts(uploadId) {
    return [...(this.uploads.get(uploadId)?.keys() ?? [])];
  }

  async measurePickedFile({ uri, duration }) {
    return { sizeBytes: this.pickedFiles.get(uri), durationSec: (duration ?? 0) / 1000 };
  }

  discardPickedFile(uri) {
    this.pickedFiles.delete(uri);
  }

  async keepFile(uri, fileName) {
    if (!this.pickedFiles.delete(uri)) throw new Error(`No file at uri=${uri}`);
    this.keptFiles.add(fileName);
  }

  async deleteFile(fileName) {
    this.keptFiles.delete(fileName);
  }

  async sendPart(request) {
    const { fileName, offset, byteCount, url, signal, onProgress } = request;
    if (signal.aborted) throw new Error('Aborted');
    if (!this.keptFiles.has(fileName)) throw new UploadFileError(`No fileName=${fileName}`);
    const [, uploadId, partNumber] = /\/uploads\/(.+)\/parts\/(\d+)$/.exec(url);
    const override = this.#callOverrides.get(this.sentPartNumbers.push(Number(partNumber)));
    if (override) return override(request);

    const parts = this.uploads.get(uploadId) ?? new Map();
    this.uploads.set(uploadId, parts.set(Number(partNumber), { offset, byteCount }));
    onProgress(byteCount);
    return { status: 204, body: '' };
  }
}
