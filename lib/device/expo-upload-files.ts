import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { type PartRequest, UploadFileError, type UploadFiles } from './upload-files';

// The queue sends one part at a time, so one name is enough and a killed app leaves one file.
const PART_FILE_NAME = 'current-part';

/** Jobs store only a name, because the path of an iOS container changes with an app update. */
function getKeptFile(fileName: string): File {
  const directory = new Directory(Paths.document, 'uploads');
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

/** `File.slice` would load the whole file, and the upload task takes only a whole file. */
function writePartFile({ fileName, offset, byteCount }: PartRequest): File {
  try {
    const handle = getKeptFile(fileName).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      const partFile = getKeptFile(PART_FILE_NAME);
      partFile.create({ overwrite: true });
      partFile.write(handle.readBytes(byteCount));
      return partFile;
    } finally {
      handle.close();
    }
  } catch (cause) {
    throw new UploadFileError(`Cannot copy offset=${offset} of fileName=${fileName}`, { cause });
  }
}

export const expoUploadFiles: UploadFiles = {
  // Android's pickers omit the size when the content provider does, so the copy is measured.
  measurePickedFile: async ({ uri, duration }) => ({
    sizeBytes: new File(uri).size,
    durationSec: (duration ?? 0) / 1000,
  }),

  discardPickedFile(uri) {
    if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
  },

  keepFile: (uri, fileName) => new File(uri).move(getKeptFile(fileName)),

  deleteFile: async (fileName) => deleteIfPresent(getKeptFile(fileName)),

  async sendPart(request) {
    const partFile = writePartFile(request);
    try {
      return await partFile.upload(request.url, {
        httpMethod: 'PUT',
        headers: request.headers,
        signal: request.signal,
        onProgress: ({ bytesSent }) => request.onProgress(bytesSent),
      });
    } finally {
      deleteIfPresent(partFile);
    }
  },
};
