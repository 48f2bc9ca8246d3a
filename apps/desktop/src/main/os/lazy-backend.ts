import type { Backend } from '@nearside/link';

/** Calls `load` at the first request, so that the Firebase SDK takes no memory before then. */
export function createLazyBackend(load: () => Promise<Backend>): Backend {
  let loaded: Promise<Backend> | undefined;
  const getBackend = () => (loaded ??= load());
  return {
    openOffer: async (...args) => (await getBackend()).openOffer(...args),
    claimOffer: async (...args) => (await getBackend()).claimOffer(...args),
    registerPairing: async (...args) => (await getBackend()).registerPairing(...args),
    openRoom: async (...args) => (await getBackend()).openRoom(...args),
    revokePairing: async (...args) => (await getBackend()).revokePairing(...args),
    deleteMyData: async (...args) => (await getBackend()).deleteMyData(...args),
    getSupportedModels: async () => (await getBackend()).getSupportedModels(),
    submitFeedback: async (...args) => (await getBackend()).submitFeedback(...args),
  };
}
