import type { PermissionStatus } from '@nearside/phone/src/platform/permissions';
import { createSchedulerStandIn } from '../clock';
import type { DeviceIdentity } from './device';
import type { PhoneEnvironment } from './environment';
import { createLifecycleStandIn } from './lifecycle';
import { createNetworkStandIn, type Connection } from './network';
import { createPermissionsStandIn } from './permissions';
import { createDoNotDisturbStandIn } from './do-not-disturb';

/** The state of a new phone. Stored state takes precedence. */
export interface PhoneOptions extends Partial<DeviceIdentity> {
  /** The status of every permission. Defaults to `granted`. */
  permissionStatus?: PermissionStatus;
  connection?: Connection;
}

/** The parts of the simulated phone that the other stand-ins depend on. */
export type StandInContext = ReturnType<typeof createStandInContext>;

export function createStandInContext(environment: PhoneEnvironment, options: PhoneOptions) {
  const { stateStorage, clock } = environment;
  const lifecycle = createLifecycleStandIn();
  return {
    environment,
    lifecycle,
    doNotDisturb: createDoNotDisturbStandIn(),
    scheduler: createSchedulerStandIn(clock),
    network: createNetworkStandIn(stateStorage, options.connection ?? 'sameNetwork'),
    permissions: createPermissionsStandIn(
      stateStorage,
      lifecycle,
      options.permissionStatus ?? 'granted',
    ),
  };
}
