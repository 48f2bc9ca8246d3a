import { createFirebaseBackend } from '@nearside/link/firebase';
import type { PreviewConfig } from '../preview-server/api';
import { createClock } from '../stand-ins/clock';
import type { PhoneEnvironment } from '../stand-ins/phone/environment';
import { createSecretsStandIn } from '../stand-ins/phone/secrets';
import { openBrowserDatabase } from './database';
import { browserLanClient } from './server-client';
import { webImageCodec } from '../stand-ins/images/web-image-codec';
import { createMemoryDisk } from '../stand-ins/files/memory-disk';
import { webCipher } from '../stand-ins/files/web-cipher';
import { createWebSceneEncoder } from '../stand-ins/video/web-scene-encoder';
import { webImageRenderer } from '../stand-ins/images/web-image-renderer';

export type BrowserEnvironment = Awaited<ReturnType<typeof createBrowserEnvironment>>;

export async function createBrowserEnvironment({ firebase }: PreviewConfig) {
  const clock = createClock();
  return {
    clock,
    createBackend: firebase && createFirebaseBackend.bind(null, firebase),
    stateStorage: localStorage,
    secrets: createSecretsStandIn(localStorage),
    database: await openBrowserDatabase(),
    cipher: webCipher,
    disk: createMemoryDisk(),
    lan: browserLanClient,
    imageCodec: webImageCodec,
    imageRenderer: webImageRenderer,
    createSceneEncoder: createWebSceneEncoder,
  } satisfies PhoneEnvironment;
}
