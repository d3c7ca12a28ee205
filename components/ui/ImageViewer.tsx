import { useLingui } from '@lingui/react/macro';
import { Image, type ImageSource } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Modal, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { ThemeScope } from './ThemeScope';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ImageViewerProps {
  /** Null closes the viewer. */
  source: ImageSource | null;
  onClose(): void;
}

/** A full-screen image with pinch, pan and double-tap zoom. */
export function ImageViewer({ source, onClose }: ImageViewerProps): ReactNode {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={source !== null}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ThemeScope>
        <StatusBar style="light" />
        {/* On Android a Modal is outside the app's gesture root. */}
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: 'black', overflow: 'hidden' }}>
          {source && <PinchableImage source={source} />}
          <View className="absolute start-4" style={{ top: insets.top + 12 }}>
            <IconButton icon="close" variant="filled" label={t`Close`} onPress={onClose} />
          </View>
        </GestureHandlerRootView>
      </ThemeScope>
    </Modal>
  );
}

function PinchableImage({ source }: { source: ImageSource }): ReactNode {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const clampOffset = (x: number, y: number): { x: number; y: number } => {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    return {
      x: clamp(x, -width * overflow, width * overflow),
      y: clamp(y, -height * overflow, height * overflow),
    };
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      offset.set(clampOffset(offset.get().x + changeX, offset.get().y + changeY));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
  );

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1">
        <Animated.View style={[{ flex: 1 }, animatedStyle]}>
          <Image
            source={source}
            contentFit="contain"
            allowDownscaling={false}
            style={{ flex: 1 }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
