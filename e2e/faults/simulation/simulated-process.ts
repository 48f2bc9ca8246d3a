import type { Scheduler, Unsubscribe } from '@nearside/link';

/** One run of an app, from its start to its kill. Each I/O operation is one step. */
export class SimulatedProcess {
  isAlive = true;
  /** The process is killed when it attempts a step beyond this many. */
  remainingStepCount = Infinity;
  readonly scheduler: Scheduler;
  private readonly timers = new Set<Unsubscribe>();
  private readonly killListeners: (() => void)[] = [];

  constructor(deviceScheduler: Scheduler) {
    this.scheduler = {
      ...deviceScheduler,
      schedule: (delayMs, callback) => {
        if (!this.isAlive) return () => {};
        const cancelTimer = deviceScheduler.schedule(delayMs, () => {
          this.timers.delete(cancelTimer);
          callback();
        });
        this.timers.add(cancelTimer);
        return () => {
          this.timers.delete(cancelTimer);
          cancelTimer();
        };
      },
    };
  }

  countTimers(): number {
    return this.timers.size;
  }

  /** Returns false when the operation must have no effect, because the process is dead. */
  takeStep(): boolean {
    if (this.remainingStepCount-- <= 0) this.kill();
    return this.isAlive;
  }

  requireStep(): void {
    if (!this.takeStep()) throw Object.assign(new Error('the process is dead'), { code: 'EIO' });
  }

  onKill(listener: () => void): void {
    this.killListeners.push(listener);
  }

  kill(): void {
    if (!this.isAlive) return;
    this.isAlive = false;
    this.timers.forEach((cancelTimer) => cancelTimer());
    this.timers.clear();
    this.killListeners.forEach((listener) => listener());
  }
}
