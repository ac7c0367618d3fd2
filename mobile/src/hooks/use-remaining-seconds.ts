import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useServices } from './use-app-dependencies';
import { useIsScreenActive } from './use-is-screen-active';

// Sampling faster than the display changes keeps timer drift from skipping a second.
const SAMPLE_INTERVAL_MS = 200;

function roundUpToSeconds(durationMs: number): number {
  return Math.ceil(durationMs / millisecondsInSecond);
}

/** Seconds left in the active lock. At 0 it has the lock module evaluate the deadline. */
export function useRemainingSeconds(): number {
  const { getRemainingMs, checkDeadline } = useServices().lock;
  const isScreenActive = useIsScreenActive();
  const [remainingSeconds, setRemainingSeconds] = useState(() =>
    roundUpToSeconds(getRemainingMs()),
  );

  useEffect(() => {
    if (!isScreenActive) return;
    const timer = setInterval(
      () => setRemainingSeconds(roundUpToSeconds(getRemainingMs())),
      SAMPLE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [getRemainingMs, isScreenActive]);

  useEffect(() => {
    if (remainingSeconds === 0) checkDeadline();
  }, [checkDeadline, remainingSeconds]);

  return remainingSeconds;
}
