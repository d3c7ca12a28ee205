import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useState } from 'react';
import type { Schemas } from '@/lib/api/types';
import { getDeviceServices } from '@/lib/device/services';
import { type PickedFile, pickFile, validateFile } from '@/lib/uploads/pickers';

export const UNREADABLE_FILE_MESSAGE = msg`We couldn't open this file. Free up some space and choose it again.`;

export interface FileField {
  file: PickedFile | undefined;
  error: string | undefined;
  /** True while the picker is open or is copying the file, which is slow for a long video. */
  isPicking: boolean;
  pick(): Promise<void>;
  clear(): void;
  /** Returns whether the field has a file, and shows an error under it if not. */
  requireFile(): boolean;
}

/** A form's picked file. One past its limits is refused, and the earlier choice stays. */
export function useFileField(targetType: Schemas['UploadTargetType']): FileField {
  const { i18n } = useLingui();
  const [file, setFile] = useState<PickedFile>();
  const [error, setError] = useState<MessageDescriptor>();
  const [isPicking, setIsPicking] = useState(false);

  // The picker's copy can be 2 GB, so it is not left for the system to clear.
  useEffect(
    () => file && (() => getDeviceServices().uploadFiles.discardPickedFile(file.uri)),
    [file],
  );

  async function pick(): Promise<void> {
    setIsPicking(true);
    try {
      const pickedFile = await pickFile(targetType);
      if (!pickedFile) return;
      const validationError = validateFile(targetType, pickedFile);
      setError(validationError);
      if (validationError) getDeviceServices().uploadFiles.discardPickedFile(pickedFile.uri);
      else setFile(pickedFile);
    } catch {
      setError(UNREADABLE_FILE_MESSAGE);
    } finally {
      setIsPicking(false);
    }
  }

  function clear(): void {
    setFile(undefined);
    setError(undefined);
  }

  function requireFile(): boolean {
    const message = targetType === 'note' ? msg`Choose a PDF first.` : msg`Choose a video first.`;
    if (!file) setError(error ?? message);
    return file !== undefined;
  }

  return { file, error: error && i18n.t(error), isPicking, pick, clear, requireFile };
}
