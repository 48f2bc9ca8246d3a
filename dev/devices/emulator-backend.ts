import type { BackendFactory } from '../stand-ins/backend-factory';

/** Loads the Firebase SDK on demand, because most tests and benchmarks run without it. */
export async function loadEmulatorBackend(): Promise<BackendFactory> {
  const { createFirebaseBackend } = await import('@nearside/link/firebase');
  const { getRunningEmulators } = await import('../emulators');
  const config = getRunningEmulators();
  return (services) => createFirebaseBackend(config, services);
}
