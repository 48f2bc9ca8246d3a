import type { Device } from '@nearside/phone/src/platform/device';
import type { StateStorage } from './environment';
import { createPersistentStore } from './persistent-store';

export const SUPPORTED_MODEL = 'Pixel 9';
export const UNSUPPORTED_MODEL = 'Brightline A2';

export interface DeviceIdentity {
  name: string;
  model: string;
  region: string | null;
}

export function createDeviceStandIn(storage: StateStorage, identity: Partial<DeviceIdentity>) {
  const store = createPersistentStore<DeviceIdentity>(storage, 'device', {
    name: identity.name ?? 'Alex’s Pixel',
    model: identity.model ?? SUPPORTED_MODEL,
    region: identity.region === undefined ? 'US' : identity.region,
  });

  return {
    get name() {
      return store.getState().name;
    },
    get model() {
      return store.getState().model;
    },
    appVersion: '0.1.0',
    getRegion: () => store.getState().region,
    store,
    /** The runtime reads the model when it starts. */
    setModel: (model: string) => store.setState({ model }),
  } satisfies Device & Record<string, unknown>;
}
