import { useEffect, useEffectEvent, useState } from 'react';
import { showErrorToast } from '../../app';

const SEND_DELAY_MS = 150;
/** Covers the time that the phone needs to report the new value, also through the relay. */
const REPORT_TIMEOUT_MS = 2000;

/**
 * Shows the user's value in place of `reportedValue` while they drag and until the phone has had
 * time to report it. Sends only the value at which a drag rests.
 */
export function useRemoteValue(reportedValue: number, send: (value: number) => Promise<unknown>) {
  const [localValue, setLocalValue] = useState<number | null>(null);
  const sendValue = useEffectEvent((value: number) => send(value).catch(showErrorToast));

  useEffect(() => {
    if (localValue === null) return;
    const timers = [
      setTimeout(() => void sendValue(localValue), SEND_DELAY_MS),
      setTimeout(() => setLocalValue(null), REPORT_TIMEOUT_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [localValue]);

  return [localValue ?? reportedValue, setLocalValue] as const;
}
