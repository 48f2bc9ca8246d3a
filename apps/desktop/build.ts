import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { readFirebaseConfig } from '@nearside/link/firebase/config';
import { build as buildWithEsbuild } from 'esbuild';
import { build as buildWithVite, loadEnv } from 'vite';

const rootDirectory = import.meta.dirname;
const outputDirectory = join(rootDirectory, 'dist');

/** Packages that load native code or data files from their own directory. */
const EXTERNAL_PACKAGES = [
  '@crosscopy/clipboard',
  '@napi-rs/keyring',
  '@jellybrick/dbus-next',
  'firebase',
];

/** Bundled CommonJS packages use these names, which an ES module lacks. */
const COMMONJS_BANNER = `import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url), __filename = import.meta.filename;`;

const firebaseConfig = readFirebaseConfig(
  loadEnv('production', rootDirectory, 'EXPO_PUBLIC_FIREBASE_'),
);

function buildNodeProgram(name: 'main' | 'cli') {
  return buildWithEsbuild({
    entryPoints: [join(rootDirectory, 'src', name, 'index.ts')],
    outdir: join(outputDirectory, name),
    platform: 'node',
    target: 'node20',
    format: 'esm',
    bundle: true,
    // Keeps each dynamic import in a file of its own, which is read only when it is needed.
    splitting: true,
    minify: true,
    sourcemap: true,
    external: EXTERNAL_PACKAGES,
    banner: { js: COMMONJS_BANNER },
    define: { FIREBASE_CONFIG: JSON.stringify(firebaseConfig) },
  });
}

await rm(outputDirectory, { recursive: true, force: true });
await Promise.all([buildNodeProgram('main'), buildNodeProgram('cli')]);
await buildWithVite({ configFile: join(rootDirectory, 'vite.config.ts'), logLevel: 'warn' });

console.log(
  firebaseConfig
    ? `Built the companion for the Firebase project ${firebaseConfig.projectId}.`
    : 'Built the companion without a relay: EXPO_PUBLIC_FIREBASE_* is not set. See docs/deployment.md.',
);
