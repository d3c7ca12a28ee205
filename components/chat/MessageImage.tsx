import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';

// A taller or wider image is cropped here and shown whole in the viewer.
const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 3;

export function MessageImage(props: { source: ImageSource; aspectRatio: number }): ReactNode {
  const aspectRatio = Math.min(Math.max(props.aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  return (
    <View className="overflow-hidden rounded-control bg-track" style={{ aspectRatio }}>
      {/* Visible until the image has loaded, and offline if it never did. */}
      <View className="absolute inset-0 items-center justify-center">
        <Icon name="image-outline" size={32} color="textMuted" />
      </View>
      <Image source={props.source} contentFit="cover" style={{ flex: 1 }} />
    </View>
  );
}
