import './disk';
import './native-curves';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { globalAgent } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startCompanion, type Companion } from '@nearside/desktop/src/main/start-companion';
import { createFileSecretStore } from '@nearside/desktop/src/main/storage/file-secret-store';
import { createSimulatedComputer } from '@nearside/dev/stand-ins/desktop';
import { HOUR_MS } from '@nearside/protocol';
import type { Random } from '../random';
import * as disk from './disk';
import { createPhone, type PhoneOptions } from './phone';
import { SimulatedRelay } from './relay';
import { MAX_DISK_LATENCY_MS, SimulatedDevice } from './simulated-device';
import { monitorSockets } from './sockets';
import { createVirtualClock } from './virtual-clock';

const MAX_VIRTUAL_DURATION_MS = 4 * HOUR_MS;
const DISK_LATENCIES_MS = [0, 0, 0, 1, 1, 2, 5, MAX_DISK_LATENCY_MS];

export interface SimulationOptions extends Pick<PhoneOptions, 'onRuntime' | 'replaceServices'> {
  random: Random;
  /** Runs between two timers, when the companion has used its disk since the previous call. */
  onDesktopActivity(companion: Companion): Promise<void>;
}

export type Simulation = Awaited<ReturnType<typeof createSimulation>>;

/** A phone, a computer and a relay in virtual time. One simulation runs at a time. */
export async function createSimulation({
  random,
  onDesktopActivity,
  ...options
}: SimulationOptions) {
  const directory = mkdtempSync(join(tmpdir(), 'nearside-faults-'));
  const dataDirectory = join(directory, 'desktop');
  const phoneDirectory = join(directory, 'phone');
  mkdirSync(dataDirectory);
  const clock = createVirtualClock();
  const relay = new SimulatedRelay(clock, random);
  const sockets = monitorSockets(() => phone.process.isAlive && desktop.process.isAlive);

  const phone = await createPhone({
    ...options,
    ...{ directory: phoneDirectory, clock, relay },
    onStart: (process) => process.onKill(() => sockets.destroySockets('phone')),
  });

  const computer = createSimulatedComputer({ dataDirectory, clock, createBackend: null });
  computer.network.store.subscribe(({ endpoints }) =>
    phone.standIns.discovery.setAnnouncements(endpoints),
  );
  const desktop = new SimulatedDevice<Companion>(computer.scheduler, (process) => {
    process.onKill(() => sockets.destroySockets('desktop'));
    const services = {
      ...computer,
      scheduler: process.scheduler,
      secrets: createFileSecretStore(dataDirectory, computer.logger),
      backend: relay.createBackend(() => process),
    };
    return startCompanion({
      dataDirectory,
      services,
      uiDirectory: null,
      lan: { host: '127.0.0.1' },
    });
  });

  /** The state of the phone's operating system belongs to no app. */
  function findOwner(path: string) {
    if (path.startsWith(dataDirectory)) return desktop;
    const isSystemState = path.startsWith(join(phoneDirectory, 'system'));
    return path.startsWith(phoneDirectory) && !isSystemState ? phone : null;
  }

  let hasDesktopActivity = false;
  const unmount = disk.mountDirectory({
    directory,
    async waitForLatency(path) {
      const owner = findOwner(path);
      if (owner?.process.isAlive === false) return;
      hasDesktopActivity ||= owner === desktop;
      await clock.sleep(random.pickItem(DISK_LATENCIES_MS));
    },
    checkChange(path, needsSpace) {
      const owner = findOwner(path);
      owner?.process.requireStep();
      if (needsSpace && owner?.isDiskFull) {
        throw Object.assign(new Error(`no space left for ${path}`), { code: 'ENOSPC' });
      }
    },
  });

  return {
    ...{ directory, clock, relay, sockets, phone, desktop, computer },
    outputDirectories: {
      toPc: computer.defaultDownloadDirectory,
      toPhone: join(phoneDirectory, 'Download'),
    },

    /** Fires timers, with all pending socket I/O between two of them, until `work` settles. */
    async runUntilSettled<Result>(work: Promise<Result>): Promise<Result> {
      let isSettled = false;
      const markSettled = () => (isSettled = true);
      work.then(markSettled, markSettled);
      const cancelLimit = clock.schedule(MAX_VIRTUAL_DURATION_MS, () => {
        throw new Error(`no result within ${MAX_VIRTUAL_DURATION_MS} virtual ms`);
      });
      await sockets.waitUntilIdle();
      while (!isSettled) {
        clock.fireNextTimer();
        await sockets.waitUntilIdle();
        if (!hasDesktopActivity || !desktop.app) continue;
        hasDesktopActivity = false;
        await onDesktopActivity(desktop.app);
      }
      cancelLimit();
      return work;
    },

    /** Returns the paths of the files that are still open. */
    dispose(): string[] {
      globalAgent.destroy();
      sockets.stop();
      phone.closeDatabase();
      const openPaths = unmount();
      rmSync(directory, { recursive: true, force: true });
      return openPaths;
    },
  };
}
