import { mkdir } from 'node:fs/promises';
import { startCompanion } from '@nearside/desktop/src/main/start-companion';
import {
  createSimulatedComputer,
  type ComputerEnvironment,
  type ComputerOptions,
  type SimulatedComputer,
} from '../stand-ins/desktop';

export interface DesktopOptions extends ComputerOptions {
  /** The LAN listener's address. Defaults to loopback. */
  host?: string;
  /** Defaults to the remembered port, or a free one. */
  port?: number;
  /** The built UI. Without it the companion serves only its API. */
  uiDirectory?: string;
  /** Runs once, before the companion's first start. */
  prepare?(services: SimulatedComputer): void | Promise<void>;
  /** Runs when the user quits the companion. */
  onQuit?(): void;
}

export type Desktop = Awaited<ReturnType<typeof startDesktop>>;

/** The real companion on a simulated computer. Each start replaces `api`, `link` and `uiUrl`. */
export async function startDesktop(environment: ComputerEnvironment, options: DesktopOptions = {}) {
  const { dataDirectory } = environment;
  await mkdir(dataDirectory, { recursive: true, mode: 0o700 });
  const services = createSimulatedComputer(environment, options);
  await options.prepare?.(services);

  async function launchCompanion() {
    const { stop, ...companion } = await startCompanion({
      dataDirectory,
      services,
      uiDirectory: options.uiDirectory ?? null,
      lan: { host: options.host ?? '127.0.0.1', port: options.port },
      onQuit: options.onQuit,
    });
    stopCompanion = stop;
    return companion;
  }

  let stopCompanion: (() => Promise<void>) | undefined;
  const desktop = {
    ...(await launchCompanion()),
    services,
    dataDirectory,

    async stop(): Promise<void> {
      const stop = stopCompanion;
      stopCompanion = undefined;
      await stop?.();
    },
    /** Starts a new companion on the same data, after stopping the current one. */
    async restart(): Promise<void> {
      await desktop.stop();
      Object.assign(desktop, await launchCompanion());
    },
  };
  return desktop;
}
