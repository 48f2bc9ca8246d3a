import { LinkError } from '@nearside/protocol';
import type { HandsFree } from './types';

/**
 * For a system that gives the companion no hands-free unit. Windows reserves
 * `PhoneLineTransportDevice` for packaged apps with a restricted capability, and macOS has no
 * hands-free API that is known to carry call audio on current releases.
 */
export function createUnsupportedHandsFree(
  status: 'windows_unsupported' | 'macos_unsupported',
): HandsFree {
  return {
    observe(listener) {
      listener({ status, adapterAddresses: [], gateways: [] });
      return () => {};
    },
    runCommand: () => Promise.reject(new LinkError('call_control_failed', status)),
  };
}
