import type { ErrorCode } from '@nearside/protocol';
import { useServices } from '../../hooks/use-runtime';
import { useSetting } from '../../hooks/use-settings';

/** Returns what to try after `error`, or undefined when its own text says enough. */
export function usePairingAdvice(error: ErrorCode | null): string | undefined {
  const [isRelayAllowed] = useSetting('isRelayAllowed');
  const hasRelay = useServices().backend !== null && isRelayAllowed;

  if (error !== 'unreachable' && error !== 'backend_unreachable' && error !== 'timeout')
    return undefined;
  return hasRelay
    ? 'Check that both devices are online and that the computer still shows the code.'
    : 'Put both devices on the same Wi-Fi, and let Nearside through the computer’s firewall.';
}
