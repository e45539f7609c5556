import { useEffect, useState } from 'react';

const clocksByInterval = new Map();

function startClock(intervalMs) {
  const listeners = new Set();
  const timer = setInterval(() => {
    const now = new Date();
    listeners.forEach((listener) => listener(now));
  }, intervalMs);
  return { listeners, timer };
}

function subscribeToClock(intervalMs, listener) {
  const clock = clocksByInterval.get(intervalMs) ?? startClock(intervalMs);
  clocksByInterval.set(intervalMs, clock);
  clock.listeners.add(listener);
  return () => {
    clock.listeners.delete(listener);
    if (clock.listeners.size === 0) {
      clearInterval(clock.timer);
      clocksByInterval.delete(intervalMs);
    }
  };
}

/**
 * Returns the current Date, and re-renders every `intervalMs`.
 * Callers with the same `intervalMs` share one timer, so the rows of a list update in one render.
 */
export function useCurrentTime(intervalMs) {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => subscribeToClock(intervalMs, setNow), [intervalMs]);
  return now;
}
