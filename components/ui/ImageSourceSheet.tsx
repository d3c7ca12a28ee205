import { useLingui } from '@lingui/react/macro';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { type ReactNode, useState } from 'react';
import { getDeviceServices } from '@/lib/device/services';
import { type CompressedImage, compressImage } from '@/lib/images';
import { showToast } from '@/lib/toast';
import { ActionSheet } from './ActionSheet';
import { ConfirmSheet } from './ConfirmSheet';

interface ImageSourceSheetProps {
  isVisible: boolean;
  onClose(): void;
  onPick(image: CompressedImage): void;
}

/** Takes an image from the gallery or the camera, and explains a denied camera permission. */
export function ImageSourceSheet({ onPick, ...sheetProps }: ImageSourceSheetProps): ReactNode {
  const { t } = useLingui();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function pickImage(launchPicker: typeof ImagePicker.launchCameraAsync): Promise<void> {
    try {
      const [asset] = (await launchPicker({ mediaTypes: 'images' })).assets ?? [];
      if (!asset) return;
      onPick(await compressImage(asset));
      getDeviceServices().uploadFiles.discardPickedFile(asset.uri);
    } catch {
      showToast(t`We couldn't read this image. Choose another one.`, 'danger');
    }
  }

  async function takePhoto(): Promise<void> {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (granted) await pickImage(ImagePicker.launchCameraAsync);
    else setIsCameraDenied(true);
  }

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={t`Add an image`}
        actions={[
          {
            icon: 'images-outline',
            label: t`Choose from gallery`,
            // The system's picker needs no permission.
            onPress: () => pickImage(ImagePicker.launchImageLibraryAsync),
          },
          { icon: 'camera-outline', label: t`Take a photo`, onPress: takePhoto },
        ]}
      />
      <ConfirmSheet
        isVisible={isCameraDenied}
        onClose={() => setIsCameraDenied(false)}
        icon="camera-outline"
        title={t`The camera is turned off`}
        message={t`Open your phone's settings, choose Mirqat, and allow the camera.`}
        confirmLabel={t`Open settings`}
        onConfirm={() => {
          setIsCameraDenied(false);
          void openSettings();
        }}
      />
    </>
  );
}
