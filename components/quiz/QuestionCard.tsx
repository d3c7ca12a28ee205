import type { ImageSource } from 'expo-image';
import { type ReactNode, useMemo } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { isolateFormulas } from '@/lib/format/user-text';
import { getStoredImageSource } from '@/lib/images';
import { QuestionImage } from './QuestionImage';

interface QuestionCardProps {
  text?: string | null;
  imageKey?: string | null;
  imageAspectRatio?: number | null;
  /** Replaces `imageKey` for an image that is not uploaded yet. */
  imageSource?: ImageSource | null;
}

export function QuestionCard({
  text,
  imageKey,
  imageAspectRatio,
  imageSource,
}: QuestionCardProps): ReactNode {
  const source = useMemo(
    () => imageSource ?? (imageKey ? getStoredImageSource(imageKey) : null),
    [imageSource, imageKey],
  );
  return (
    <Card>
      {text ? (
        <AppText variant="heading" weight="semibold">
          {isolateFormulas(text)}
        </AppText>
      ) : null}
      {source && <QuestionImage key={imageKey} source={source} aspectRatio={imageAspectRatio} />}
    </Card>
  );
}
