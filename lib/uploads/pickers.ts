import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Schemas } from '../api/types';
import { getDeviceServices } from '../device/services';
import { REEL_TOO_LONG_MESSAGE } from './failure-messages';
import { MEBIBYTE } from './file-size';

type TargetType = Schemas['UploadTargetType'];

export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
  /** 0 for a PDF, and for a video whose length the phone cannot read. */
  durationSec: number;
}

const MAX_REEL_DURATION_SEC = 90;
const SIZE_LIMITS: Record<TargetType, { maxBytes: number; message: MessageDescriptor }> = {
  lecture: {
    maxBytes: 2048 * MEBIBYTE,
    message: msg`This video is larger than 2 GB. Split it, or save it in a lower quality.`,
  },
  reel: {
    maxBytes: 100 * MEBIBYTE,
    message: msg`This video is larger than 100 MB. Trim it, or save it in a lower quality.`,
  },
  note: {
    maxBytes: 50 * MEBIBYTE,
    message: msg`This PDF is larger than 50 MB. Choose a smaller one.`,
  },
};

/** Why `file` cannot be uploaded, or undefined if it can. The server checks the same limits. */
export function validateFile(
  targetType: TargetType,
  file: PickedFile,
): MessageDescriptor | undefined {
  if (!file.sizeBytes) return msg`This file is empty. Choose another one.`;
  if (targetType === 'reel' && Math.round(file.durationSec) > MAX_REEL_DURATION_SEC) {
    return REEL_TOO_LONG_MESSAGE;
  }
  const { maxBytes, message } = SIZE_LIMITS[targetType];
  return file.sizeBytes > maxBytes ? message : undefined;
}

async function pickAsset(
  targetType: TargetType,
): Promise<{ uri: string; name: string; duration?: number | null } | undefined> {
  if (targetType === 'note') {
    return (await getDocumentAsync({ type: 'application/pdf', base64: false })).assets?.[0];
  }
  // The system's picker needs no permission. A video that is only in iCloud is downloaded.
  const result = await launchImageLibraryAsync({
    mediaTypes: 'videos',
    shouldDownloadFromNetwork: true,
  });
  const [asset] = result.assets ?? [];
  return asset && { ...asset, name: asset.fileName ?? '' };
}

/** Opens the system's picker for a video or a PDF. Returns undefined if the user closes it. */
export async function pickFile(targetType: TargetType): Promise<PickedFile | undefined> {
  const asset = await pickAsset(targetType);
  if (!asset) return undefined;
  const measurements = await getDeviceServices().uploadFiles.measurePickedFile(asset);
  return { uri: asset.uri, name: asset.name, ...measurements };
}
