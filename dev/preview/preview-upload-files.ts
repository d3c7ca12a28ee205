import { UploadFileError, type UploadFiles } from '@/lib/device/upload-files';

const STORE_NAME = 'files';

/** A browser's pickers return each asset with its `file`. Fetching its `uri` would copy it. */
const pickedFiles = new Map<string, Blob>();

/** Runs one request on the IndexedDB store, and resolves with its result once it is committed. */
function runRequest<Result>(
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open('uploads');
    opening.onupgradeneeded = () => opening.result.createObjectStore(STORE_NAME);
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
      const transaction = opening.result.transaction(STORE_NAME, 'readwrite');
      const request = createRequest(transaction.objectStore(STORE_NAME));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
      opening.result.close();
    };
  });
}

/** Keeps files in IndexedDB, so an upload resumes after a reload. */
export const previewUploadFiles: UploadFiles = {
  async measurePickedFile(asset) {
    const { file } = asset as typeof asset & { file: Blob };
    pickedFiles.set(asset.uri, file);
    return { sizeBytes: file.size, durationSec: asset.duration ?? 0 };
  },

  discardPickedFile: (uri) => void pickedFiles.delete(uri),

  async keepFile(uri, fileName) {
    await runRequest((store) => store.put(pickedFiles.get(uri), fileName));
  },

  deleteFile: (fileName) => runRequest((store) => store.delete(fileName)),

  async sendPart({ fileName, offset, byteCount, url, headers, signal, onProgress }) {
    const file = await runRequest<Blob | undefined>((store) => store.get(fileName));
    if (!file) throw new UploadFileError(`No file is kept as fileName=${fileName}`);
    signal.throwIfAborted();
    // Unlike fetch, XMLHttpRequest reports upload progress.
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('PUT', url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = (event) => onProgress(event.loaded);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error(`No reply from url=${url}`));
      signal.addEventListener('abort', () => request.abort());
      request.send(file.slice(offset, offset + byteCount));
    });
  },
};
