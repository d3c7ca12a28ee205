import { File, Paths } from 'expo-file-system';
import { expoUploadFiles } from '@/lib/device/expo-upload-files';
import { UploadFileError } from '@/lib/device/upload-files';

const mockContents = new Map();
const mockUpload = jest.fn();

// The part of expo-file-system that the module uses, in memory.
jest.mock('expo-file-system', () => {
  class Directory {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
    create() {}
  }
  class File extends Directory {
    get exists() {
      return mockContents.has(this.uri);
    }
    get size() {
      return mockContents.get(this.uri).length;
    }
    write(content) {
      mockContents.set(this.uri, content);
    }
    delete() {
      mockContents.delete(this.uri);
    }
    async move(destination) {
      destination.write(mockContents.get(this.uri));
      this.delete();
    }
    open() {
      if (!this.exists) throw new Error(`No file at uri=${this.uri}`);
      const content = mockContents.get(this.uri);
      const readBytes = (length) => content.slice(handle.offset, handle.offset + length);
      const handle = { offset: 0, readBytes, close() {} };
      return handle;
    }
    upload(url, options) {
      return mockUpload(url, options.httpMethod, mockContents.get(this.uri));
    }
  }
  const Paths = { cache: new Directory('cache'), document: new Directory('documents') };
  return { Directory, File, FileMode: { ReadOnly: 'r' }, Paths };
});

const pickedFile = new File(Paths.cache, 'picked.mp4');
const request = { fileName: 'job-1', offset: 3, byteCount: 4, url: '/parts/2' };

beforeEach(() => {
  mockContents.clear();
  mockUpload.mockReset();
  pickedFile.write('0123456789');
});

test("the picker's milliseconds become seconds", async () => {
  expect(
    await expoUploadFiles.measurePickedFile({ uri: pickedFile.uri, duration: 90_000 }),
  ).toEqual({
    sizeBytes: 10,
    durationSec: 90,
  });
});

test('a part is exactly the requested range of the kept file', async () => {
  await expoUploadFiles.keepFile(pickedFile.uri, 'job-1');
  await expoUploadFiles.sendPart(request);
  expect(mockUpload).toHaveBeenCalledWith('/parts/2', 'PUT', '3456');
});

test('a lost connection leaves only the kept file', async () => {
  mockUpload.mockRejectedValue(new Error('Connection lost'));
  await expoUploadFiles.keepFile(pickedFile.uri, 'job-1');
  await expect(expoUploadFiles.sendPart(request)).rejects.toThrow('Connection lost');
  expect([...mockContents.keys()]).toEqual(['documents/uploads/job-1']);
});

test('a missing file is an UploadFileError', async () => {
  await expect(expoUploadFiles.sendPart(request)).rejects.toBeInstanceOf(UploadFileError);
});

test('only a file in the cache is discarded', () => {
  const original = new File('gallery', 'original.mp4');
  original.write('original');
  expoUploadFiles.discardPickedFile(original.uri);
  expoUploadFiles.discardPickedFile(pickedFile.uri);
  expect([original.exists, pickedFile.exists]).toEqual([true, false]);
});
