import { join } from 'node:path';
import type { Scheduler } from '@nearside/link';
import type { BackendFactory } from '../backend-factory';
import type { PhoneEnvironment } from '../phone/environment';
import { createSecretsStandIn } from '../phone/secrets';
import { openNodeDatabase } from './database';
import { createFileStateStorage } from './file-state-storage';
import { nodeLanClient } from './lan-client';
import { nodeImageCodec } from '../images/node-image-codec';
import { nodeCipher } from '@nearside/desktop/src/main/transfers/node-cipher';
import { createNodeDisk } from '../files/node-disk';
import { createFfmpegSceneEncoder } from '../video/ffmpeg-scene-encoder';
import { nodeImageRenderer } from '../images/node-image-renderer';

export interface NodeEnvironmentOptions {
  /** Holds everything that the phone stores. */
  directory: string;
  clock: Scheduler;
  createBackend: BackendFactory | null;
}

export function createNodeEnvironment({ directory, clock, createBackend }: NodeEnvironmentOptions) {
  const stateStorage = createFileStateStorage(join(directory, 'system'));
  return {
    clock,
    createBackend,
    stateStorage,
    secrets: createSecretsStandIn(stateStorage),
    database: openNodeDatabase(join(directory, 'nearside.db')),
    lan: nodeLanClient,
    cipher: nodeCipher,
    disk: createNodeDisk(directory),
    imageCodec: nodeImageCodec,
    imageRenderer: nodeImageRenderer,
    createSceneEncoder: createFfmpegSceneEncoder,
  } satisfies PhoneEnvironment;
}
