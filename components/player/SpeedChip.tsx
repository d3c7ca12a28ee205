import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Chip } from '@/components/ui/Chip';
import { isolateLtr } from '@/lib/format/bidi';
import type { LecturePlayback } from '@/lib/lectures/playback';
import { PLAYBACK_RATES } from '@/lib/lectures/playback-state';
import { settingsStore } from '@/lib/settings';

function formatRate(rate: number): string {
  return isolateLtr(`${rate}×`);
}

export function SpeedChip({ playback }: { playback: LecturePlayback }): ReactNode {
  const { t } = useLingui();
  const playbackRate = useStore(settingsStore, (settings) => settings.playbackRate);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const speed = formatRate(playbackRate);
  return (
    <>
      <Chip
        icon="speedometer-outline"
        label={t`Speed ${speed}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        title={t`Playback speed`}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={PLAYBACK_RATES.map((rate) => ({
          label: formatRate(rate),
          isSelected: rate === playbackRate,
          onPress: () => playback.setRate(rate),
        }))}
      />
    </>
  );
}
