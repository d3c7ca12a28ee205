import { byteLength, toByteArray } from 'base64-js';
import { Image, type ImageSource } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { api, getAuthorizationHeaders, resolveApiUrl } from './api/client';
import type { Schemas } from './api/types';
import { getDeviceServices } from './device/services';

const MAX_IMAGE_BYTES = 2 * 1024 ** 2;
const UPLOAD_TIMEOUT_MS = 120_000;
// Tried in order until the result fits. The last step fits even for pure noise.
const COMPRESSION_STEPS = [
  { maxSide: 2048, quality: 0.75 },
  { maxSide: 1600, quality: 0.6 },
  { maxSide: 1024, quality: 0.5 },
];

/** A JPEG of at most 2 MB. It is plain JSON, so a draft or an unsent message can store it. */
export interface CompressedImage {
  base64: string;
  width: number;
  height: number;
}

/** Always re-encodes: the picker can return HEIC, and re-encoding drops location metadata. */
export async function compressImage(asset: ImagePickerAsset): Promise<CompressedImage> {
  for (const { maxSide, quality } of COMPRESSION_STEPS) {
    const context = ImageManipulator.manipulate(asset.uri);
    if (Math.max(asset.width, asset.height) > maxSide) {
      context.resize(asset.width >= asset.height ? { width: maxSide } : { height: maxSide });
    }
    const image = await context.renderAsync();
    const { base64, width, height, uri } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
      base64: true,
    });
    getDeviceServices().uploadFiles.discardPickedFile(uri);
    image.release();
    context.release();
    if (base64 && byteLength(base64) <= MAX_IMAGE_BYTES) return { base64, width, height };
  }
  throw new Error(`Image exceeds ${MAX_IMAGE_BYTES} bytes after compression`);
}

export function uploadImage(
  image: CompressedImage,
  purpose: Schemas['ImagePurpose'],
): Promise<Schemas['Image']> {
  return api.post('/images', {
    query: { purpose },
    body: toByteArray(image.base64),
    contentType: 'image/jpeg',
    timeoutMs: UPLOAD_TIMEOUT_MS,
  });
}

export function getStoredImageSource(imageKey: string): ImageSource & { uri: string } {
  return { uri: resolveApiUrl(`/images/${imageKey}`), headers: getAuthorizationHeaders() };
}

export function getLocalImageSource(image: CompressedImage): ImageSource {
  return { uri: `data:image/jpeg;base64,${image.base64}` };
}

/** Downloads images into the disk cache, so they show after the connection drops. */
export async function prefetchImages(imageKeys: string[]): Promise<void> {
  if (imageKeys.length === 0) return;
  const urls = imageKeys.map((imageKey) => getStoredImageSource(imageKey).uri);
  await Image.prefetch(urls, { cachePolicy: 'disk', headers: getAuthorizationHeaders() });
}
