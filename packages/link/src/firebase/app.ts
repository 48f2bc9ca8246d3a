import { initializeApp, type FirebaseApp } from 'firebase/app';
import { v4 as createUuid } from 'uuid';
import type { FirebaseConfig } from './config';

/** Each app has its own signed-in user, so each room needs one under a unique name. */
export function createApp({ apiKey, projectId, appId }: FirebaseConfig): FirebaseApp {
  return initializeApp({ apiKey, projectId, appId }, `nearside-${createUuid()}`);
}

export function splitHost(host: string): [hostname: string, port: number] {
  const separatorIndex = host.lastIndexOf(':');
  return [host.slice(0, separatorIndex), Number(host.slice(separatorIndex + 1))];
}
