import { ImageManipulator } from 'expo-image-manipulator';
import { compressImage } from '@/lib/images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const MAX_BYTES = 2 * 1024 ** 2;
const PHOTO = { uri: 'file:///cache/photo.heic', width: 4000, height: 3000 };

/** Makes successive encodes yield files of `byteCounts`, and returns the calls that they receive. */
function mockEncoder(...byteCounts) {
  const resize = jest.fn();
  const saveAsync = jest.fn();
  for (const byteCount of byteCounts) {
    const base64 = Buffer.alloc(byteCount).toString('base64');
    saveAsync.mockResolvedValueOnce({ base64, uri: 'file:///cache/encoded.jpg' });
  }
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    renderAsync: async () => ({ saveAsync, release: () => {} }),
    release: () => {},
  });
  return { resize, saveAsync };
}

test('an image over 2 MB is scaled down again until it fits', async () => {
  const { resize } = mockEncoder(MAX_BYTES + 1, MAX_BYTES);
  const { base64 } = await compressImage(PHOTO);
  expect(resize.mock.calls).toEqual([[{ width: 2048 }], [{ width: 1600 }]]);
  expect(Buffer.byteLength(base64, 'base64')).toBe(MAX_BYTES);
});

test('a portrait image is scaled by its height', async () => {
  const { resize } = mockEncoder(100);
  await compressImage({ ...PHOTO, width: 3000, height: 4000 });
  expect(resize.mock.calls).toEqual([[{ height: 2048 }]]);
});

test('a small HEIC image becomes a JPEG of the same size', async () => {
  const { resize, saveAsync } = mockEncoder(100);
  await compressImage({ ...PHOTO, width: 400, height: 300 });
  expect(resize).not.toHaveBeenCalled();
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('an image that never fits is refused', async () => {
  mockEncoder(MAX_BYTES + 1, MAX_BYTES + 1, MAX_BYTES + 1);
  await expect(compressImage(PHOTO)).rejects.toThrow(`exceeds ${MAX_BYTES} bytes`);
});
