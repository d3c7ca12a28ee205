import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Tag } from '@/components/ui/Tag';
import type { Schemas } from '@/lib/api/types';
import { isolateLtr, joinDetails } from '@/lib/format/bidi';
import { formatDay } from '@/lib/format/dates';
import { formatClock, formatFraction, formatPercentage } from '@/lib/format/numbers';
import { getResultHeadline } from '@/lib/quiz/results';

interface ResultSummaryProps {
  result: Schemas['AttemptResult'];
  /** False when a teacher reads a student's attempt. */
  isOwn: boolean;
}

export function ResultSummary({ result, isOwn }: ResultSummaryProps): ReactNode {
  const { t, i18n } = useLingui();
  const { attemptNumber, percentage, previousPercentage, originalScore, elapsedSec } = result;
  const firstScore = originalScore === null ? null : formatFraction(originalScore, result.maxScore);

  return (
    <>
      <Card className="gap-3 px-4 pb-2.5 pt-4">
        <View className="flex-row items-center gap-4">
          <ProgressRing percentage={percentage} size={112}>
            <AppText variant="title" maxFontSizeMultiplier={1.15}>
              {formatPercentage(percentage)}
            </AppText>
            <AppText
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={1.15}
              className="-mt-1"
            >
              {formatFraction(result.score, result.maxScore)}
            </AppText>
          </ProgressRing>
          <View className="flex-1 gap-1">
            <AppText variant="heading">
              {isOwn ? i18n.t(getResultHeadline(result)) : result.studentName}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {joinDetails(i18n, [
                t`Attempt ${attemptNumber}`,
                formatDay(i18n, result.submittedAt),
              ])}
            </AppText>
            <View className="flex-row flex-wrap gap-1.5 pt-0.5">
              {previousPercentage !== null && (
                <ChangeTag change={percentage - previousPercentage} />
              )}
              {!isOwn && result.isLate && <Tag tone="warning" label={t`Arrived late`} />}
            </View>
          </View>
        </View>
        <View className="flex-row border-t border-border pt-2">
          <ResultFigure
            label={t`Time taken`}
            value={elapsedSec === null ? '–' : formatClock(elapsedSec)}
          />
          <View className="w-px bg-border" />
          <ResultFigure label={t`Personal best`} value={formatPercentage(result.bestPercentage)} />
        </View>
      </Card>
      {firstScore ? (
        <Notice
          tone="accent"
          message={t`Regraded after the answer key was corrected. The score first given was ${firstScore}.`}
        />
      ) : null}
    </>
  );
}

function ChangeTag({ change }: { change: number }): ReactNode {
  const { t } = useLingui();
  if (change === 0) return <Tag tone="neutral" label={t`Same as last time`} />;
  const isGain = change > 0;
  const signedChange = isolateLtr(`${isGain ? '+' : '−'}${Math.abs(change)}`);
  return (
    <Tag
      tone={isGain ? 'success' : 'danger'}
      icon={isGain ? 'trending-up' : 'trending-down'}
      label={t`${signedChange} from last time`}
      numberOfLines={2}
    />
  );
}

function ResultFigure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible className="flex-1 items-center px-1">
      <AppText weight="bold">{value}</AppText>
      <AppText variant="small" color="textMuted" isCentered>
        {label}
      </AppText>
    </View>
  );
}
