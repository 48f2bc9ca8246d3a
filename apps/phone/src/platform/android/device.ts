import { MAX_DEVICE_NAME_LENGTH } from '@nearside/protocol';
import { NearsideDevice } from '../../../modules/nearside-device';
import type { Device } from '../device';

export function createDevice(): Device {
  const { name, model, appVersion } = NearsideDevice.getInfo();
  return {
    name: [...(name?.trim() || model)].slice(0, MAX_DEVICE_NAME_LENGTH).join(''),
    model,
    appVersion,
    getRegion() {
      const { sim, network, locale } = NearsideDevice.getCountryCodes();
      return [sim, network, locale].find((code) => /^[a-z]{2}$/i.test(code))?.toUpperCase() ?? null;
    },
  };
}
