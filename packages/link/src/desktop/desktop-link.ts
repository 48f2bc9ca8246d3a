import {
  createEventHeader,
  hasOtherVersion,
  linkEventSchema,
  MAX_ENDPOINT_COUNT,
  type LinkEvent,
} from '@nearside/protocol';
import { NIL as NIL_UUID } from 'uuid';
import type { DesktopLink, DesktopLinkServices } from '../link-types';
import { PairingRegistry } from '../pairing/registry';
import type { Channel } from '../ports/channel';
import { HANDSHAKE_TIMEOUT_MS } from '../session/connection';
import { DesktopConnector } from './desktop-connector';
import { createDesktopPairing } from './desktop-pairing';

/** An envelope that tells a phone of another version only which version this is. */
function createVersionNotice(): LinkEvent {
  return { ...createEventHeader('handshake', NIL_UUID), payload: { data: '' }, sig: '' };
}

export function createDesktopLink(services: DesktopLinkServices): DesktopLink {
  function getListener() {
    const { addresses, port } = services.getListener();
    return { addresses: addresses.slice(0, MAX_ENDPOINT_COUNT), port };
  }

  const registry = new PairingRegistry({
    role: 'desktop',
    services,
    createConnector: (device) => new DesktopConnector(device, services),
    revocationRoutes: { isBackendAllowed: () => true },
    listEndpoints() {
      const { addresses, port } = getListener();
      return addresses.map((address) => ({ address, port }));
    },
  });
  const pairing = createDesktopPairing({ ...services, getListener }, registry);

  /** The first envelope decides whether a socket belongs to a pairing, the offer or nothing. */
  function acceptChannel(channel: Channel, onAuthenticated: () => void) {
    let close = () => channel.close();
    const cancelTimeout = services.scheduler.schedule(HANDSHAKE_TIMEOUT_MS, () => close());

    function markAuthenticated() {
      cancelTimeout();
      onAuthenticated();
    }

    function refuse(answer: LinkEvent | undefined) {
      cancelTimeout();
      if (answer) channel.send(answer);
      channel.close();
    }

    function handleFirstMessage(value: unknown) {
      const { data: event } = linkEventSchema.safeParse(value);
      if (!event) return refuse(hasOtherVersion(value) ? createVersionNotice() : undefined);
      const connector = registry.getConnector(event.pairingId);
      if (connector) {
        const connection = connector.accept(channel, event, markAuthenticated);
        close = () => connection.abort();
        void connection.closed.then(cancelTimeout);
      } else if (pairing.acceptCommit(channel, event)) {
        markAuthenticated();
      } else {
        refuse(registry.revocations.get(event.pairingId)?.revocation);
      }
    }

    channel.listen({ onMessage: handleFirstMessage, onClose: cancelTimeout });
  }

  return {
    ...registry.createLink(pairing.reset),
    pairing,
    lookUpOffer: pairing.lookUpOffer,
    acceptChannel,
  };
}
