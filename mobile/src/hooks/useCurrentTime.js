import { useEffect, useState } from 'react';

/** Returns the current Date, and re-renders every `intervalMs`. */
export function useCurrentTime(intervalMs) {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
