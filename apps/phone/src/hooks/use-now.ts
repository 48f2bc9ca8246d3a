import { SECOND_MS } from '@nearside/protocol';
import { useEffect, useState } from 'react';
import { useServices } from './use-runtime';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/** The wall time, refreshed often enough for relative times and day labels. */
export function useNow(): number {
  const { scheduler } = useServices();
  const [now, setNow] = useState(() => scheduler.getWallTime());

  useEffect(() => {
    let cancel = scheduler.schedule(REFRESH_INTERVAL_MS, refresh);
    function refresh() {
      setNow(scheduler.getWallTime());
      cancel = scheduler.schedule(REFRESH_INTERVAL_MS, refresh);
    }
    return () => cancel();
  }, [scheduler]);

  return now;
}
