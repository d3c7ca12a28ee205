import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import { type ReactNode, useMemo } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { type CompressedImage, getLocalImageSource } from '@/lib/images';

interface AttachmentPreviewProps {
  image: CompressedImage;
  onRemove(): void;
}

export function AttachmentPreview({ image, onRemove }: AttachmentPreviewProps): ReactNode {
  const { t } = useLingui();
  // The source holds the whole image, and the composer renders on every keystroke.
  const source = useMemo(() => getLocalImageSource(image), [image]);
  return (
    <Card className="flex-row items-center gap-3 p-2">
      <Image source={source} style={{ width: 56, height: 56, borderRadius: 12 }} />
      <AppText variant="caption" color="textMuted" className="flex-1">
        {t`Add a caption, or send the image as it is.`}
      </AppText>
      <IconButton icon="close" variant="plain" label={t`Remove image`} onPress={onRemove} />
    </Card>
  );
}
