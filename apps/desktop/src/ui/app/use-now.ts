import { SECOND_MS } from '@nearside/protocol';
import { useEffect, useState } from 'react';

/** The wall time, refreshed every `intervalMs`, for countdowns and relative times. */
export function useNow(intervalMs = 30 * SECOND_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
