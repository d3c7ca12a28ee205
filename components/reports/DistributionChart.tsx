import { useLingui } from '@lingui/react/macro';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { DirectionView } from '@/components/ui/DirectionView';
import type { Schemas } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/bidi';
import { formatStudentCount } from '@/lib/format/counts';
import { formatPercentage } from '@/lib/format/numbers';
import { gradients } from '@/lib/theme/tokens';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 6;
const AXIS_PERCENTAGES = [0, 50, 100];

/** A histogram of scores. Like any number axis, it runs left to right in Arabic too. */
export function DistributionChart({ ranges }: { ranges: Schemas['ScoreRange'][] }): ReactNode {
  const { t, i18n } = useLingui();
  const maxCount = Math.max(...ranges.map(({ studentCount }) => studentCount));
  const summaries = ranges.map(({ minPercentage, maxPercentage, studentCount }) => {
    const students = formatStudentCount(i18n, studentCount);
    return studentCount > 0 && t`${minPercentage} to ${maxPercentage} percent: ${students}`;
  });

  return (
    <DirectionView
      direction="ltr"
      accessible
      role="img"
      aria-label={joinDetails(i18n, summaries)}
      className="gap-1"
    >
      <View className="flex-row items-end gap-1">
        {ranges.map(({ minPercentage, studentCount }) => (
          <View key={minPercentage} className="flex-1">
            {studentCount === 0 ? (
              <View className="h-[3px] rounded-full bg-track" />
            ) : (
              <>
                <AppText
                  variant="small"
                  weight="semibold"
                  isCentered
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {studentCount}
                </AppText>
                <LinearGradient
                  colors={gradients.progress}
                  start={{ x: 0, y: 1 }}
                  end={{ x: 0, y: 0 }}
                  style={{
                    height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * studentCount) / maxCount),
                    borderRadius: 6,
                  }}
                />
              </>
            )}
          </View>
        ))}
      </View>
      <View className="flex-row justify-between">
        {AXIS_PERCENTAGES.map((percentage) => (
          <AppText key={percentage} variant="small" color="textMuted">
            {formatPercentage(percentage)}
          </AppText>
        ))}
      </View>
    </DirectionView>
  );
}
