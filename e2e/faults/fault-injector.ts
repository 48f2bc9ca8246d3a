import type { Role } from '@nearside/protocol';
import type { Action } from './schedule';
import type { Simulation } from './simulation';
import { GOOD_QUALITY } from './simulation/relay';
import type { User } from './user';

/** Applies a schedule's actions to `simulation`. `onKill` runs right after a process has died. */
export function createFaultInjector(simulation: Simulation, user: User, onKill: () => void) {
  const { clock, relay, sockets, phone, desktop, computer } = simulation;
  const { network, linkService, smsRadio } = phone.standIns;
  const devices = { phone, desktop };
  const schedulers = { phone: phone.standIns.scheduler, desktop: computer.scheduler };

  async function holdFault(durationMs: number, setFault: (isActive: boolean) => void) {
    setFault(true);
    await clock.sleep(durationMs);
    setFault(false);
  }

  function scheduleKill(role: Role, stepCount: number, downtimeMs: number) {
    const { process } = devices[role];
    process.onKill(() => {
      queueMicrotask(onKill);
      clock.schedule(downtimeMs, () => void devices[role].start());
    });
    process.remainingStepCount = stepCount;
    if (stepCount === 0) process.kill();
  }

  return {
    /** Resolves when the action has ended. */
    async applyAction(action: Action): Promise<void> {
      switch (action.type) {
        case 'sendText':
        case 'cancelText':
          return user[action.type]();
        case 'sendFiles':
          return user.sendFiles(action.direction, action.sizes);
        case 'cancelJob':
        case 'retryJob':
          return user[action.type](action.role);
        case 'setConnection':
          return network.setConnection(action.connection);
        case 'resetSockets':
          return sockets.destroySockets('desktop');
        case 'setRelayQuality':
          return void (relay.quality = action.quality);
        case 'skewClock':
          return schedulers[action.role].setSkew(action.skewMs);
        case 'pause':
          return holdFault(action.durationMs, linkService.setPaused);
        case 'stopBackend':
          return holdFault(action.durationMs, (isDown) => relay.setDown(isDown));
        case 'loseService':
          return holdFault(action.durationMs, (isLost) => smsRadio.setService(!isLost));
        case 'fillDisk':
          return holdFault(
            action.durationMs,
            (isFull) => (devices[action.role].isDiskFull = isFull),
          );
        case 'restart':
          return void (await devices[action.role].restart());
        case 'kill':
          return scheduleKill(action.role, action.stepCount, action.durationMs);
      }
    },

    /** Ends the faults that have no duration. The phone stays off the LAN if it is so now. */
    async endFaults(): Promise<void> {
      relay.quality = GOOD_QUALITY;
      const isOnLan = network.getLanAccess('127.0.0.1') === 'open';
      network.setConnection(isOnLan ? 'sameNetwork' : 'otherNetwork');
      for (const device of [phone, desktop]) device.process.remainingStepCount = Infinity;
      await Promise.all([phone.start(), desktop.start()]);
    },
  };
}
