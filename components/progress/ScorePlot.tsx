import { type ReactNode, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Line } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { useColors } from '@/hooks/app/useTheme';
import { formatPercentage } from '@/lib/format/numbers';
import { calculatePositions, calculateY, findNearestIndex } from '@/lib/progress/chart-geometry';
import { ScoreLine } from './ScoreLine';

export const PLOT_HEIGHT = 160;
export const AXIS_WIDTH = 30;
const POINT_INSET = 12;
const GRID_PERCENTAGES = [100, 50, 0];
const TOOLTIP_WIDTH = 48;
/** From the selected point up to the top of its tooltip. The plot leaves this room above 100 %. */
const TOOLTIP_OFFSET = 34;
const DRAG_THRESHOLD = 10;

interface ScorePlotProps {
  width: number;
  percentages: number[];
  selectedIndex: number;
  onSelect(index: number): void;
}

/** The grid, line and tooltip. A tap or a horizontal drag selects the nearest point. */
export function ScorePlot({
  width,
  percentages,
  selectedIndex,
  onSelect,
}: ScorePlotProps): ReactNode {
  const colors = useColors();
  const area = useMemo(
    () => ({
      left: AXIS_WIDTH + POINT_INSET,
      right: width - POINT_INSET,
      top: TOOLTIP_OFFSET,
      bottom: PLOT_HEIGHT - 10,
    }),
    [width],
  );
  const selected = calculatePositions(area, percentages)[selectedIndex];

  const revealedFraction = useSharedValue(0);
  useEffect(() => revealedFraction.set(withTiming(1, { duration: 700 })), [revealedFraction]);
  const revealStyle = useAnimatedStyle(() => ({ width: width * revealedFraction.get() }));

  const selectNearest = ({ x }: { x: number }): void =>
    onSelect(findNearestIndex(area, percentages.length, x));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .runOnJS(true)
      .onUpdate(selectNearest),
    Gesture.Tap().runOnJS(true).onStart(selectNearest),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={{ width, height: PLOT_HEIGHT }}>
        {GRID_PERCENTAGES.map((percentage) => (
          <View
            key={percentage}
            className="absolute inset-x-0 h-5 flex-row items-center"
            style={{ top: calculateY(area, percentage) - 10 }}
          >
            <View className="items-end pe-1.5" style={{ width: AXIS_WIDTH }}>
              <AppText variant="small" color="textMuted" maxFontSizeMultiplier={1}>
                {percentage}
              </AppText>
            </View>
            <View className="h-px flex-1 bg-border" />
          </View>
        ))}
        <Animated.View style={[{ height: PLOT_HEIGHT, overflow: 'hidden' }, revealStyle]}>
          <View style={{ width }}>
            <Svg width={width} height={PLOT_HEIGHT}>
              <ScoreLine area={area} percentages={percentages} />
              {selected && (
                <>
                  <Line
                    x1={selected.x}
                    x2={selected.x}
                    y1={selected.y}
                    y2={area.bottom}
                    stroke={colors.accent}
                    strokeOpacity={0.5}
                    strokeDasharray={[3, 4]}
                  />
                  <Circle cx={selected.x} cy={selected.y} r={6.5} fill={colors.accent} />
                </>
              )}
            </Svg>
            {selected && (
              <View
                className="absolute rounded-lg bg-primary py-px"
                style={{
                  width: TOOLTIP_WIDTH,
                  top: selected.y - TOOLTIP_OFFSET,
                  left: Math.min(selected.x - TOOLTIP_WIDTH / 2, width - TOOLTIP_WIDTH),
                }}
              >
                <AppText
                  variant="caption"
                  weight="bold"
                  color="onPrimary"
                  isCentered
                  maxFontSizeMultiplier={1.1}
                >
                  {formatPercentage(percentages[selectedIndex] ?? null)}
                </AppText>
              </View>
            )}
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
