import { startPhoneRuntime } from '@nearside/phone/src/runtime/create-runtime';
import { createNodeEnvironment, type NodeEnvironmentOptions } from '../stand-ins/node/environment';
import { createSimulatedPhone, type SimulatedPhone } from '../stand-ins/phone';
import type { PhoneOptions } from '../stand-ins/phone/context';
import { seedSupportedModels } from '../stand-ins/phone/supported-models';

export interface NodePhoneOptions extends PhoneOptions {
  /** Runs once, before the runtime's first start. */
  prepare?(phone: SimulatedPhone): void | Promise<void>;
}

export type NodePhone = Awaited<ReturnType<typeof startNodePhone>>;

/** The real phone runtime on a simulated phone. `runtime` is replaced by each start. */
export async function startNodePhone(
  environmentOptions: NodeEnvironmentOptions,
  options: NodePhoneOptions = {},
) {
  const environment = createNodeEnvironment(environmentOptions);
  const standIns = createSimulatedPhone(environment, options);
  if (!standIns.backend) await seedSupportedModels(environment.database);
  await options.prepare?.(standIns);

  let isRunning = true;
  const phone = {
    ...standIns,
    directory: environmentOptions.directory,
    runtime: await startPhoneRuntime(standIns),

    async stop(): Promise<void> {
      if (!isRunning) return;
      isRunning = false;
      await phone.runtime.stop();
    },
    /** Starts a new runtime on the same device, after stopping the current one. */
    async restart(): Promise<void> {
      await phone.stop();
      phone.runtime = await startPhoneRuntime(standIns);
      isRunning = true;
    },
    async dispose(): Promise<void> {
      await phone.stop();
      environment.database.close();
    },
  };
  return phone;
}
