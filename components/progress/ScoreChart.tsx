import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { DirectionView } from '@/components/ui/DirectionView';
import type { Schemas } from '@/lib/api/types';
import { MAX_MARKER_COUNT } from '@/lib/progress/chart-geometry';
import { describeScores, formatAxisLabels } from '@/lib/progress/chart-text';
import { AttemptRow } from './AttemptRow';
import { AXIS_WIDTH, PLOT_HEIGHT, ScorePlot } from './ScorePlot';

/** Scores over time, oldest first. Tapping a point shows its attempt, which opens the result. */
export function ScoreChart({ points }: { points: Schemas['ScorePoint'][] }): ReactNode {
  const { t, i18n } = useLingui();
  const [width, setWidth] = useState(0);
  const [selectedId, setSelectedId] = useState<string>();
  const percentages = useMemo(() => points.map((point) => point.percentage), [points]);
  if (points.length === 0) return null;

  const selectedIndex = points.findIndex((point) => point.id === selectedId);
  const selectedPoint = points[selectedIndex];
  const axisLabels = formatAxisLabels(i18n, points);

  return (
    <View className="gap-2">
      <DirectionView
        direction="ltr"
        accessible
        role="img"
        aria-label={describeScores(i18n, points)}
        onLayout={({ nativeEvent: { layout } }) => {
          // A hidden screen can report no width, which would replay the animation on return.
          if (layout.width > 0) setWidth(layout.width);
        }}
      >
        <View style={{ height: PLOT_HEIGHT }}>
          {width > 0 && (
            <ScorePlot
              width={width}
              percentages={percentages}
              selectedIndex={selectedPoint ? selectedIndex : points.length - 1}
              onSelect={(index) => setSelectedId(points[index]?.id)}
            />
          )}
        </View>
        <View
          className={`flex-row ${axisLabels.length === 1 ? 'justify-center' : 'justify-between'}`}
          style={{ paddingLeft: AXIS_WIDTH }}
        >
          {axisLabels.map((label, index) => (
            <AppText key={index} variant="small" color="textMuted" maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
          ))}
        </View>
      </DirectionView>
      {points.length > MAX_MARKER_COUNT && (
        <AppText variant="small" color="textMuted" isCentered>
          {t`Each dot is an attempt. The line shows the trend.`}
        </AppText>
      )}
      {selectedPoint && (
        <View testID="selected-attempt" className="rounded-control bg-accentSurface px-3">
          <AttemptRow attempt={selectedPoint} />
        </View>
      )}
    </View>
  );
}
