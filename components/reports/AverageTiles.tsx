import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StatTiles } from '@/components/ui/StatTiles';
import type { Schemas } from '@/lib/api/types';
import { formatCount, formatPercentage } from '@/lib/format/numbers';

export function AverageTiles({
  report,
}: {
  report: Schemas['CourseStudent'] | Schemas['QuizStatistics'];
}): ReactNode {
  const { t } = useLingui();
  return (
    <StatTiles
      stats={[
        { label: t`Average`, value: formatPercentage(report.averagePercentage), isAccented: true },
        { label: t`First attempt`, value: formatPercentage(report.firstAttemptAveragePercentage) },
        { label: t`Attempts`, value: formatCount(report.attemptCount) },
      ]}
    />
  );
}
