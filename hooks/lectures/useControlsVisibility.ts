import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const HIDE_DELAY_MS = 3500;

interface ControlsVisibility {
  isVisible: boolean;
  /** Shows the controls and restarts the delay. */
  showControls(): void;
  hideControls(): void;
}

/** Hides the player's controls after a delay, unless `isPinned` or a screen reader is on. */
export function useControlsVisibility(isPinned: boolean): ControlsVisibility {
  // Null while hidden. Each interaction sets a new value, which restarts the timer.
  const [shownAtMs, setShownAtMs] = useState<number | null>(0);

  useEffect(() => {
    if (isPinned || shownAtMs === null) return undefined;
    const timer = setTimeout(async () => {
      if (!(await AccessibilityInfo.isScreenReaderEnabled())) setShownAtMs(null);
    }, HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPinned, shownAtMs]);

  return {
    isVisible: isPinned || shownAtMs !== null,
    showControls: () => setShownAtMs(Date.now()),
    hideControls: () => setShownAtMs(null),
  };
}
