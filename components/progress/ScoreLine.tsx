import { memo, type ReactNode, useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useColors } from '@/hooks/app/useTheme';
import {
  buildAreaPath,
  buildDotsPath,
  buildLinePath,
  calculatePositions,
  calculateTrend,
  MAX_MARKER_COUNT,
  type PlotArea,
} from '@/lib/progress/chart-geometry';

interface ScoreLineProps {
  area: PlotArea;
  percentages: number[];
}

/** The SVG shapes of a score series. Memoized, so moving the selection does not rebuild them. */
export const ScoreLine = memo(function ScoreLine({ area, percentages }: ScoreLineProps): ReactNode {
  const colors = useColors();
  const gradientId = useId();
  const isDense = percentages.length > MAX_MARKER_COUNT;
  const positions = calculatePositions(area, percentages);
  const linePositions = isDense ? calculatePositions(area, calculateTrend(percentages)) : positions;
  const strokeProps = {
    fill: 'none',
    stroke: colors.accent,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.primary} stopOpacity={0.38} />
          <Stop offset="1" stopColor={colors.primary} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {positions.length > 1 && (
        <>
          <Path d={buildAreaPath(area, linePositions)} fill={`url(#${gradientId})`} />
          <Path {...strokeProps} d={buildLinePath(linePositions)} strokeWidth={2.5} />
        </>
      )}
      {isDense ? (
        <Path {...strokeProps} d={buildDotsPath(positions)} strokeWidth={3} strokeOpacity={0.35} />
      ) : (
        positions.map(({ x, y }) => (
          <Circle
            key={x}
            testID="score-point"
            cx={x}
            cy={y}
            r={3.5}
            fill={colors.surfaceRaised}
            stroke={colors.accent}
            strokeWidth={2}
          />
        ))
      )}
    </>
  );
});
