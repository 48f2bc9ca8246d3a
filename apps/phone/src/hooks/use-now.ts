import type { Unsubscribe } from '@nearside/link';
import { SECOND_MS } from '@nearside/protocol';
import { useEffect, useState } from 'react';
import { useServices } from './use-runtime';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/** The wall time for relative times and day labels. Its timer stops in the background. */
export function useNow(): number {
  const { scheduler, lifecycle } = useServices();
  const [now, setNow] = useState(() => scheduler.getWallTime());

  useEffect(() => {
    let cancelTimer: Unsubscribe = scheduler.schedule(REFRESH_INTERVAL_MS, refreshTime);
    function refreshTime() {
      setNow(scheduler.getWallTime());
      cancelTimer = scheduler.schedule(REFRESH_INTERVAL_MS, refreshTime);
    }
    const unsubscribe = lifecycle.onForegroundChange((isInForeground) => {
      cancelTimer();
      if (isInForeground) refreshTime();
    });
    return () => {
      unsubscribe();
      cancelTimer();
    };
  }, [scheduler, lifecycle]);

  return now;
}
