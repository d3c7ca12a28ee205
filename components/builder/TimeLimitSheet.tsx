import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Stepper } from '@/components/ui/Stepper';
import { MAX_TIME_LIMIT_MIN } from '@/lib/builder/limits';
import { formatDuration } from '@/lib/format/dates';

const PRESET_LIMITS_SEC = [5, 10, 15, 30, 60].map((minuteCount) => minuteCount * 60);

interface TimeLimitSheetProps {
  isVisible: boolean;
  onClose(): void;
  timeLimitSec: number | null;
  onChange(timeLimitSec: number | null): void;
}

export function TimeLimitSheet({
  timeLimitSec,
  onChange,
  ...sheetProps
}: TimeLimitSheetProps): ReactNode {
  const { t, i18n } = useLingui();
  return (
    <BottomSheet {...sheetProps} title={t`Time limit`}>
      <AppText color="textMuted">{t`When time runs out, the quiz is submitted and unanswered questions count as wrong.`}</AppText>
      <View className="flex-row flex-wrap gap-x-2">
        {[null, ...PRESET_LIMITS_SEC].map((limitSec) => (
          <Chip
            key={limitSec ?? 0}
            label={limitSec === null ? t`No time limit` : formatDuration(i18n, limitSec)}
            isSelected={limitSec === timeLimitSec}
            onPress={() => onChange(limitSec)}
          />
        ))}
      </View>
      {timeLimitSec !== null && (
        <Stepper
          label={t`Minutes`}
          value={Math.ceil(timeLimitSec / 60)}
          min={1}
          max={MAX_TIME_LIMIT_MIN}
          onChange={(minuteCount) => onChange(minuteCount * 60)}
        />
      )}
      <Button label={t`Done`} onPress={sheetProps.onClose} />
    </BottomSheet>
  );
}
