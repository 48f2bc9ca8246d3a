import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { readFirebaseConfig } from '@nearside/link/firebase/config';
import { build as buildWithVite, loadEnv } from 'vite';
import { buildNodeProgram } from './build-node-program';

const rootDirectory = import.meta.dirname;
const outputDirectory = join(rootDirectory, 'dist');

const firebaseConfig = readFirebaseConfig(
  loadEnv('production', rootDirectory, 'EXPO_PUBLIC_FIREBASE_'),
);

await rm(outputDirectory, { recursive: true, force: true });
await Promise.all([
  buildNodeProgram('main', outputDirectory, firebaseConfig),
  buildNodeProgram('cli', outputDirectory, firebaseConfig),
]);
await buildWithVite({ configFile: join(rootDirectory, 'vite.config.ts'), logLevel: 'warn' });

console.log(
  firebaseConfig
    ? `Built the companion for the Firebase project ${firebaseConfig.projectId}.`
    : 'Built the companion without a relay: EXPO_PUBLIC_FIREBASE_* is not set. See docs/deployment.md.',
);
