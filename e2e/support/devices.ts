import type { DesktopOptions } from '@nearside/dev/devices/desktop';
import type { NodePhoneOptions } from '@nearside/dev/devices/node-phone';
import { getPeer } from '@nearside/dev/devices/pairing';
import type { Route } from '@nearside/link';
import { expect, onTestFinished } from 'vitest';
import { createTestbed, type TestbedOptions } from './testbed';

export interface DevicesOptions extends TestbedOptions {
  phone?: NodePhoneOptions;
  desktop?: DesktopOptions;
}

/** Starts a companion and a phone runtime, which stop when the current Vitest test ends. */
export async function startUnpairedDevices(options: DevicesOptions = {}) {
  const testbed = await createTestbed(options);
  onTestFinished(testbed.dispose);
  const desktop = await testbed.addDesktop(options.desktop);
  const phone = await testbed.addPhone(options.phone);
  return { ...testbed, desktop, phone };
}

export type PairedDevices = Awaited<ReturnType<typeof startPairedDevices>>;

/** Like `startUnpairedDevices`, and resolves once the two are paired and connected. */
export async function startPairedDevices(options: DevicesOptions = {}) {
  const devices = await startUnpairedDevices(options);
  const { phone, desktop } = devices;
  const pairingId = await devices.pair(phone, desktop);
  const getPhonePeer = () => getPeer(phone.runtime.link, pairingId);
  const getDesktopPeer = () => getPeer(desktop.link, pairingId);
  const getRoutes = () =>
    [getPhonePeer(), getDesktopPeer()].map((peer) => peer.store.getState().route);

  return {
    ...devices,
    pairingId,
    /** The `Peer` that the phone's features use. */
    getPhonePeer,
    /** The `Peer` that the companion's features use. */
    getDesktopPeer,
    /** The phone's route and the companion's. */
    getRoutes,
    /** Waits until both devices report `route`; null is offline. */
    waitForRoute: (route: Route | null) => expect.poll(getRoutes).toEqual([route, route]),
  };
}
