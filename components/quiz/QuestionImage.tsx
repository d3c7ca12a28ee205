import { useLingui } from '@lingui/react/macro';
import { Image, type ImageSource } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ImageViewer } from '@/components/ui/ImageViewer';

const DEFAULT_ASPECT_RATIO = 2;
/** A taller image is letterboxed, so the options stay near the question. */
const MIN_ASPECT_RATIO = 1.1;

interface QuestionImageProps {
  source: ImageSource;
  /** Known in advance, it keeps the options from moving under a finger when the image loads. */
  aspectRatio?: number | null;
}

/** A question's image, on white in both themes because diagrams assume paper. Tapping zooms it. */
export function QuestionImage({ source, aspectRatio }: QuestionImageProps): ReactNode {
  const { t } = useLingui();
  const [loadedAspectRatio, setLoadedAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const [hasFailed, setHasFailed] = useState(false);
  const [isZoomed, setIsZoomed] = useState(false);

  if (hasFailed) {
    return (
      <Button
        variant="secondary"
        icon="refresh"
        label={t`The image didn't load. Try again`}
        onPress={() => setHasFailed(false)}
      />
    );
  }
  return (
    <>
      <Pressable
        role="button"
        aria-label={t`Enlarge the question's image`}
        onPress={() => setIsZoomed(true)}
        className="min-h-11 justify-center overflow-hidden rounded-xl border border-border bg-white active:opacity-80"
      >
        <Image
          source={source}
          contentFit="contain"
          style={{
            width: '100%',
            aspectRatio: Math.max(aspectRatio ?? loadedAspectRatio, MIN_ASPECT_RATIO),
          }}
          onLoad={({ source: { width, height } }) => setLoadedAspectRatio(width / height)}
          onError={() => setHasFailed(true)}
        />
        <View className="absolute bottom-2 end-2 rounded-lg bg-scrim p-1">
          <Icon name="expand-outline" size={16} color="onPrimary" />
        </View>
      </Pressable>
      <ImageViewer source={isZoomed ? source : null} onClose={() => setIsZoomed(false)} />
    </>
  );
}
