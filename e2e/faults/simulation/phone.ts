import { createNodeEnvironment } from '@nearside/dev/stand-ins/node/environment';
import { createSimulatedPhone } from '@nearside/dev/stand-ins/phone';
import type { LanClient } from '@nearside/link';
import type { Database } from '@nearside/phone/src/platform/database';
import type { PhoneServices } from '@nearside/phone/src/platform/services';
import { startPhoneRuntime, type PhoneRuntime } from '@nearside/phone/src/runtime/create-runtime';
import type { SimulatedRelay } from './relay';
import { SimulatedDevice } from './simulated-device';
import type { SimulatedProcess } from './simulated-process';
import type { VirtualClock } from './virtual-clock';

const RADIO_LATENCY_MS = 300;

export interface PhoneOptions {
  directory: string;
  clock: VirtualClock;
  relay: SimulatedRelay;
  /** Replaces services of each process, for example with faulty ones. */
  replaceServices?(services: PhoneServices): Partial<PhoneServices>;
  onStart(process: SimulatedProcess): void;
  onRuntime(runtime: PhoneRuntime, process: SimulatedProcess): void;
}

/** Makes each message and request a step of `process`. */
function gateLan(lan: LanClient, process: SimulatedProcess): LanClient {
  return {
    openSocket(url) {
      const socket = lan.openSocket(url);
      const { send } = socket;
      socket.send = (data) => void (process.takeStep() && send(data));
      return socket;
    },
    async post(request) {
      process.requireStep();
      return lan.post(request);
    },
  };
}

/** The real phone runtime, with each of its effects gated by its current process. */
export async function createPhone({ directory, clock, relay, ...options }: PhoneOptions) {
  const createBackend = () => relay.createBackend(() => device.process);
  const environment = createNodeEnvironment({ directory, clock, createBackend });
  await environment.database.execute(
    'PRAGMA synchronous = OFF; PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE',
  );
  const standIns = createSimulatedPhone(environment);

  function gateDatabase(process: SimulatedProcess): Database {
    const { database } = environment;
    const runStep = async <Result>(isWrite: boolean, runStatement: () => Promise<Result>) => {
      await clock.sleep(1);
      process.requireStep();
      if (isWrite && device.isDiskFull) throw new Error('database or disk is full');
      return runStatement();
    };
    return {
      execute: (sql) => runStep(false, () => database.execute(sql)),
      run: (sql, params) => runStep(true, () => database.run(sql, params)),
      getAll: (sql, params) => runStep(false, () => database.getAll(sql, params)),
    };
  }

  const device = new SimulatedDevice<PhoneRuntime>(standIns.scheduler, async (process) => {
    options.onStart(process);
    const services: PhoneServices = {
      ...standIns,
      scheduler: process.scheduler,
      database: gateDatabase(process),
      lan: gateLan(standIns.lan, process),
      smsRadio: {
        ...standIns.smsRadio,
        async sendSms(...args) {
          process.requireStep();
          const results = await standIns.smsRadio.sendSms(...args);
          await clock.sleep(RADIO_LATENCY_MS);
          return results;
        },
      },
    };
    const runtime = await startPhoneRuntime({
      ...services,
      ...options.replaceServices?.(services),
    });
    options.onRuntime(runtime, process);
    return runtime;
  });

  return Object.assign(device, { standIns, closeDatabase: environment.database.close });
}
