import { LinkError } from '@nearside/protocol';

/** A backend whose calls all fail as unreachable, except those in `overrides`. */
export function createBackend(overrides = {}) {
  const fail = () => Promise.reject(new LinkError('backend_unreachable'));
  return {
    openOffer: fail,
    claimOffer: fail,
    openRoom: fail,
    registerPairing: fail,
    revokePairing: fail,
    deleteMyData: fail,
    getSupportedModels: fail,
    submitFeedback: fail,
    ...overrides,
  };
}
