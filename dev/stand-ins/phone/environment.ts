import type { LanClient, Scheduler, SecretStore } from '@nearside/link';
import type { Database } from '@nearside/phone/src/platform/database';
import type { BackendFactory } from '../backend-factory';
import type { ImageCodec } from '../images/raster';
import type { Cipher } from '@nearside/link/transfer';
import type { PhoneDisk } from '../files/disk';
import type { SceneEncoderFactory } from '../video/scene-encoder';
import type { ImageRenderer } from '../images/image-renderer';

export type StateStorage = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

/** What differs between Node and the browser. Each entry point supplies one. */
export interface PhoneEnvironment {
  clock: Scheduler;
  database: Database;
  secrets: SecretStore;
  cipher: Cipher;
  disk: PhoneDisk;
  imageCodec: ImageCodec;
  imageRenderer: ImageRenderer;
  createSceneEncoder: SceneEncoderFactory;
  /** Real sockets. The network stand-in decides whether traffic reaches them. */
  lan: LanClient;
  /** Null without the emulators. */
  createBackend: BackendFactory | null;
  /** Holds the operating system's state, which outlives the app's process. */
  stateStorage: StateStorage;
}
