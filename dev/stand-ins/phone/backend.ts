import type { Backend, ChannelListener, RelayRoom } from '@nearside/link';
import { LinkError, type ErrorCode } from '@nearside/protocol';
import type { StandInContext } from './context';
import type { NetworkStandIn } from './network';

function gateBackend(backend: Backend, network: NetworkStandIn): Backend {
  /** A cut during `call` loses the response, although the server may have acted. */
  async function callOnline<Result>(
    call: () => Promise<Result>,
    code: ErrorCode = 'backend_unreachable',
  ): Promise<Result> {
    if (!network.hasInternet()) throw new LinkError(code, 'no internet access');
    const result = await call();
    if (!network.hasInternet()) throw new LinkError(code, 'internet access was lost');
    return result;
  }

  function requireInternet() {
    if (!network.hasInternet()) throw new LinkError('backend_unreachable', 'no internet access');
  }

  function wrapRoom(room: RelayRoom): RelayRoom {
    let listener: ChannelListener | undefined;
    let isClosed = false;

    function close() {
      if (isClosed) return;
      isClosed = true;
      unsubscribe();
      room.close();
    }

    const unsubscribe = network.store.subscribe(() => {
      if (network.hasInternet()) return;
      close();
      listener?.onClose();
    });
    if (!network.hasInternet()) close();
    requireInternet();

    const { objectStore } = room;
    return {
      route: room.route,
      listen(nextListener) {
        listener = nextListener;
        room.listen(nextListener);
      },
      send: (event) => room.send(event),
      release: (eventIds) => room.release(eventIds),
      close,
      objectStore: {
        put: (key, bytes) => callOnline(() => objectStore.put(key, bytes), 'unavailable'),
        get: (key) => callOnline(() => objectStore.get(key), 'unavailable'),
        delete: (key) => callOnline(() => objectStore.delete(key), 'unavailable'),
      },
    };
  }

  return {
    async openOffer(keyPair, manualCode) {
      requireInternet();
      return wrapRoom(await backend.openOffer(keyPair, manualCode));
    },
    async claimOffer(locator, keyPair) {
      requireInternet();
      const claim = await backend.claimOffer(locator, keyPair);
      return { ...claim, room: wrapRoom(claim.room) };
    },
    async openRoom(membership) {
      requireInternet();
      return wrapRoom(await backend.openRoom(membership));
    },
    registerPairing: (membership) => callOnline(() => backend.registerPairing(membership)),
    revokePairing: (revocation) => callOnline(() => backend.revokePairing(revocation)),
    deleteMyData: (request) => callOnline(() => backend.deleteMyData(request)),
    getSupportedModels: () => callOnline(() => backend.getSupportedModels()),
    submitFeedback: (feedback) => callOnline(() => backend.submitFeedback(feedback)),
  };
}

/** The real backend, reachable only while the phone has internet access. */
export function createBackendStandIn({
  environment,
  scheduler,
  network,
}: StandInContext): Backend | null {
  const backend = environment.createBackend?.({ scheduler, logger: { log: () => {} } });
  return backend ? gateBackend(backend, network) : null;
}
