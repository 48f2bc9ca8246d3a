import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startDesktop, type Desktop, type DesktopOptions } from '@nearside/dev/devices/desktop';
import { loadEmulatorBackend } from '@nearside/dev/devices/emulator-backend';
import {
  startNodePhone,
  type NodePhone,
  type NodePhoneOptions,
} from '@nearside/dev/devices/node-phone';
import { allowPairing, createOffer, pairWithQrCode } from '@nearside/dev/devices/pairing';
import { createClock } from '@nearside/dev/stand-ins/clock';

export interface TestbedOptions {
  /** Gives every device the real Firebase backend, on the running emulators. */
  hasBackend?: boolean;
}

export type Testbed = Awaited<ReturnType<typeof createTestbed>>;

/** Any number of computers and phones in this process, on one clock and one simulated LAN. */
export async function createTestbed({ hasBackend = false }: TestbedOptions = {}) {
  const directory = await mkdtemp(join(tmpdir(), 'nearside-'));
  const clock = createClock();
  const desktops: Desktop[] = [];
  const phones: NodePhone[] = [];
  const createBackend = hasBackend ? await loadEmulatorBackend() : null;

  const listEndpoints = () =>
    desktops.flatMap(({ services }) => services.network.store.getState().endpoints);
  const announce = () =>
    phones.forEach((phone) => phone.discovery.setAnnouncements(listEndpoints()));

  return {
    /** Temporary, and free for the test's own files. */
    directory,
    clock,
    listEndpoints,

    async addDesktop(options?: DesktopOptions): Promise<Desktop> {
      const dataDirectory = await mkdtemp(join(directory, 'desktop-'));
      const desktop = await startDesktop({ dataDirectory, clock, createBackend }, options);
      desktops.push(desktop);
      desktop.services.network.store.subscribe(announce);
      announce();
      return desktop;
    },

    async addPhone(options?: NodePhoneOptions): Promise<NodePhone> {
      const phoneDirectory = await mkdtemp(join(directory, 'phone-'));
      const phone = await startNodePhone(
        { directory: phoneDirectory, clock, createBackend },
        options,
      );
      phones.push(phone);
      announce();
      if (hasBackend && phone.network.hasInternet()) await phone.runtime.supportedModels.refresh();
      return phone;
    },

    /** Resolves with the pairing id once both devices are connected. */
    async pair(phone: NodePhone, desktop: Desktop): Promise<string> {
      const { qrCode } = await createOffer(desktop.link);
      const [pairingId] = await Promise.all([
        pairWithQrCode(phone.runtime, qrCode),
        allowPairing(desktop.link),
      ]);
      return pairingId;
    },

    async dispose(): Promise<void> {
      await Promise.all(phones.map((phone) => phone.stop()));
      await Promise.all(desktops.map((desktop) => desktop.stop()));
      clock.cancelTimers();
      await Promise.all(phones.map((phone) => phone.dispose()));
      await rm(directory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
