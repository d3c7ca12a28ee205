import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

/** Whole seconds until `endAtMs`. It reads the clock, because timers pause in the background. */
export function useRemainingSeconds(endAtMs: number): number {
  const [remainingSec, setRemainingSec] = useState(() => getRemainingSeconds(endAtMs));
  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSec(getRemainingSeconds(endAtMs)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [endAtMs]);
  return remainingSec;
}

function getRemainingSeconds(endAtMs: number): number {
  return Math.max(0, Math.ceil((endAtMs - Date.now()) / 1000));
}
