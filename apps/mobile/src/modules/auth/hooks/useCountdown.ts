import { useEffect, useState } from "react";

const SECOND_MS = 1000;

interface Countdown {
  remainingSeconds: number;
  restart: () => void;
}

/** Counts down from mounting. It follows the clock, as timers pause while the app is hidden. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startedAtMs, setStartedAtMs] = useState(() => Date.now());
  const [nowMs, setNowMs] = useState(startedAtMs);
  const elapsedSeconds = Math.round((nowMs - startedAtMs) / SECOND_MS);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  function restart(): void {
    setStartedAtMs(Date.now());
    setNowMs(Date.now());
  }

  return { remainingSeconds, restart };
}
