import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Card } from './Card';

/** Pulses the placeholder shapes inside it. Reanimated stops the pulse under reduced motion. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLingui();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label={t`Loading`} style={animatedStyle}>
      <View className="gap-3">{children}</View>
    </Animated.View>
  );
}

/** One placeholder shape. `className` gives its size and radius. */
export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={`bg-track ${className}`} />;
}

/** The placeholder for three StatTiles. */
export function SkeletonStatTiles(): ReactNode {
  return (
    <View className="flex-row gap-2">
      <SkeletonBlock className="h-[76px] flex-1 rounded-card" />
      <SkeletonBlock className="h-[76px] flex-1 rounded-card" />
      <SkeletonBlock className="h-[76px] flex-1 rounded-card" />
    </View>
  );
}

/** Placeholder cards with two lines, after a circle or a course thumbnail. */
export function SkeletonRows({
  rowCount = 5,
  leading = 'circle',
}: {
  rowCount?: number;
  leading?: 'circle' | 'thumbnail';
}): ReactNode {
  return Array.from({ length: rowCount }, (_, index) => (
    <Card key={index} className="flex-row items-center gap-3 p-3">
      <SkeletonBlock
        className={
          leading === 'circle' ? 'h-11 w-11 rounded-full' : 'h-[88px] w-24 rounded-control'
        }
      />
      <View className="flex-1 gap-2.5">
        <SkeletonBlock className="h-4 w-3/4 rounded-full" />
        <SkeletonBlock className="h-3 w-1/2 rounded-full" />
      </View>
    </Card>
  ));
}
