import type { PhoneLink, PhoneLinkServices } from '../link-types';
import { PairingRegistry } from '../pairing/registry';
import { sendRevocationOnLan } from './lan-revocation';
import { PhoneConnector } from './phone-connector';
import { createPhonePairing } from './phone-pairing';

export function createPhoneLink(services: PhoneLinkServices): PhoneLink {
  const registry = new PairingRegistry({
    role: 'phone',
    services,
    createConnector: (device) => new PhoneConnector(device, services),
    revocationRoutes: {
      isBackendAllowed: () => services.policy.isRelayAllowed(),
      notifyPeer: (pairing, signal) => sendRevocationOnLan(services, pairing, signal),
    },
  });
  const pairing = createPhonePairing(services, registry);

  return {
    ...registry.createLink(pairing.reset),
    pairing,
    applyPolicy: () => registry.listConnectors().forEach((connector) => connector.applyPolicy()),
    listRevocations: () =>
      registry.revocations.list().map(({ record, revocation }) => ({ record, revocation })),
  };
}
