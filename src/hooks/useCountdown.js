import { useCallback, useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Counts down from `seconds` by the clock, so time in the background counts too. */
export function useCountdown(seconds) {
  const [now, setNow] = useState(Date.now);
  const [startTime, setStartTime] = useState(now);
  const remainingSeconds = Math.max(
    0,
    seconds - Math.floor((now - startTime) / SECOND_MS),
  );
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  const restart = useCallback(() => {
    const time = Date.now();
    setNow(time);
    setStartTime(time);
  }, []);

  return { remainingSeconds, restart };
}
