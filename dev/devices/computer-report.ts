import type { ComputerReport } from '../preview-server/api';
import type { Desktop } from './desktop';

export function getComputerReport({ link, services }: Desktop): ComputerReport {
  const pairing = link.pairing.store.getState();
  return {
    qrCode: pairing.step === 'offering' ? pairing.qrCode : null,
    endpoints: services.network.store.getState().endpoints,
  };
}
