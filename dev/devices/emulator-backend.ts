import { readFirebaseConfig, type FirebaseConfig } from '@nearside/link/firebase/config';
import type { BackendFactory } from '../stand-ins/backend-factory';

/** Returns null unless the environment names running emulators, so no test reaches a hosted project. */
export function findEmulatorConfig(): FirebaseConfig | null {
  const config = readFirebaseConfig(process.env);
  return config?.emulators ? config : null;
}

/** Loads the Firebase SDK on demand, because most tests and benchmarks run without it. */
export async function loadEmulatorBackend(): Promise<BackendFactory> {
  const config = findEmulatorConfig();
  if (!config) throw new Error('the Firebase emulators are not running; use `npm test`');
  const { createFirebaseBackend } = await import('@nearside/link/firebase');
  return (services) => createFirebaseBackend(config, services);
}
