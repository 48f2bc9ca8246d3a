import { hasErrorCode } from '@nearside/desktop/src/main/storage/files';
import type { Scheduler } from '@nearside/link';
import { SimulatedProcess } from './simulated-process';

export const MAX_DISK_LATENCY_MS = 40;

interface App {
  stop(): Promise<void>;
}

/** A phone or computer, whose storage outlives each process of its app. */
export class SimulatedDevice<RunningApp extends App> {
  isDiskFull = false;
  process: SimulatedProcess;
  /** Null while the app is dead or starting. */
  app: RunningApp | null = null;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly scheduler: Scheduler,
    private readonly startApp: (process: SimulatedProcess) => Promise<RunningApp>,
  ) {
    this.process = new SimulatedProcess(scheduler);
    this.process.kill();
  }

  /** Starts the app unless it runs. A full disk or a kill can prevent the start. */
  start(): Promise<unknown> {
    return this.enqueue(async () => {
      if (this.process.isAlive) return;
      // The dead process's pending operations must fail before the disk has a live owner again.
      await new Promise<void>((resolve) =>
        this.scheduler.schedule(MAX_DISK_LATENCY_MS + 1, resolve),
      );
      const process = (this.process = new SimulatedProcess(this.scheduler));
      try {
        const app = await this.startApp(process);
        if (!process.isAlive) return await app.stop();
        this.app = app;
        process.onKill(() => this.disposeApp(app));
      } catch (error) {
        const isExpected = this.isDiskFull || hasErrorCode(error, 'ENOSPC') || !process.isAlive;
        process.kill();
        if (!isExpected) throw error;
      }
    });
  }

  /** Ends the app in order, as when its user quits. */
  async stop(): Promise<void> {
    const { app } = this;
    this.app = null;
    await app?.stop();
  }

  async restart(): Promise<void> {
    await this.enqueue(async () => {
      // A full disk can fail the last writes. The process exits regardless.
      await this.stop().catch(() => {});
      this.process.kill();
    });
    await this.start();
  }

  /** Frees the dead app's listeners. Nothing that it does meanwhile has any effect. */
  private disposeApp(app: RunningApp): void {
    this.app = null;
    void this.enqueue(() => app.stop().catch(() => {}));
  }

  private enqueue(operation: () => Promise<unknown>): Promise<unknown> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => {});
    return result;
  }
}
