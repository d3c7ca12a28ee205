import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '@/hooks/app/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  percentage: number;
  size: number;
  /** The text inside the ring. */
  children: ReactNode;
}

export function ProgressRing({ percentage, size, children }: ProgressRingProps): ReactNode {
  const colors = useColors();
  const strokeWidth = Math.round(size / 10);
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;

  const fraction = useSharedValue(0);
  useEffect(
    () => fraction.set(withTiming(percentage / 100, { duration: 700 })),
    [fraction, percentage],
  );
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction.get()),
  }));

  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute inset-0 -rotate-90">
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.track} />
          {percentage > 0 && (
            <AnimatedCircle
              {...circleProps}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
