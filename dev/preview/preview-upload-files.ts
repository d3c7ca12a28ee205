import { UploadFileError, type UploadFiles } from '@/lib/device/upload-files';

async function readPickedFile(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function readKeptFile(fileName: string): Promise<Blob> {
  try {
    const directory = await navigator.storage.getDirectory();
    return await (await directory.getFileHandle(fileName)).getFile();
  } catch (cause) {
    throw new UploadFileError(`Cannot read fileName=${fileName}`, { cause });
  }
}

/** Keeps files in the origin private file system, so an upload resumes after a reload. */
export const previewUploadFiles: UploadFiles = {
  measurePickedFile: async ({ uri, duration }) => ({
    sizeBytes: (await readPickedFile(uri)).size,
    durationSec: duration ?? 0,
  }),

  // The browser holds only a reference to a picked file, and releases it with the page.
  discardPickedFile: () => {},

  async keepFile(uri, fileName) {
    const directory = await navigator.storage.getDirectory();
    const handle = await directory.getFileHandle(fileName, { create: true });
    await (await readPickedFile(uri)).stream().pipeTo(await handle.createWritable());
  },

  async deleteFile(fileName) {
    const directory = await navigator.storage.getDirectory();
    await directory.removeEntry(fileName).catch((error: DOMException) => {
      if (error.name !== 'NotFoundError') throw error;
    });
  },

  async sendPart({ fileName, offset, byteCount, url, headers, signal, onProgress }) {
    const part = (await readKeptFile(fileName)).slice(offset, offset + byteCount);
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
      request.send(part);
    });
  },
};
