import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { formatClock } from '@/lib/format/numbers';
import { playResultHaptic } from '@/lib/haptics';
import { timeLeftStore } from '@/lib/quiz/deadlines';

const WARNING_SEC = 60;

interface QuizTimerProps {
  attemptId: string;
  /** Vibrates and tells a screen reader when the last minute begins. */
  hasAlert?: boolean;
}

/** The time left. It alone subscribes to the clock, so nothing else renders each second. */
export function QuizTimer({ attemptId, hasAlert = false }: QuizTimerProps): ReactNode {
  const { t } = useLingui();
  const remainingSec = useStore(timeLeftStore, (timeLeft) => timeLeft[attemptId]);
  const timeLeft = remainingSec === undefined ? '–:––' : formatClock(remainingSec);
  const isLastMinute = remainingSec !== undefined && remainingSec <= WARNING_SEC;
  const color = isLastMinute ? 'danger' : 'accent';

  useEffect(() => {
    if (!hasAlert || !isLastMinute) return;
    playResultHaptic(false);
    AccessibilityInfo.announceForAccessibility(t`Less than a minute left`);
  }, [hasAlert, isLastMinute, t]);

  return (
    <View
      accessible
      role="timer"
      aria-label={t`Time left: ${timeLeft}`}
      className={`min-h-10 min-w-[84px] flex-row items-center justify-center gap-1.5 rounded-[14px] border px-2.5 ${isLastMinute ? 'border-danger bg-dangerSurface' : 'border-transparent bg-accentSurface'}`}
    >
      <Icon name={isLastMinute ? 'alarm' : 'time-outline'} size={18} color={color} />
      <AppText variant="label" weight="bold" color={color} maxFontSizeMultiplier={1.3}>
        {timeLeft}
      </AppText>
    </View>
  );
}
