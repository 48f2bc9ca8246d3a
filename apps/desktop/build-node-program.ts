import { join } from 'node:path';
import type { FirebaseConfig } from '@nearside/link/firebase/config';
import { build, type BuildOptions } from 'esbuild';

/**
 * Packages that are imported at first use. They load native code or data files from their own
 * directory, or are CommonJS, whose named exports a split bundle loses.
 */
const EXTERNAL_PACKAGES = ['@napi-rs/keyring', '@jellybrick/dbus-next', 'bonjour-service'];

/** Bundled CommonJS packages use these names, which an ES module lacks. */
const COMMONJS_BANNER = `import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url), __filename = import.meta.filename;`;

export const NODE_BUNDLE_OPTIONS = {
  platform: 'node',
  target: 'node20',
  format: 'esm',
  bundle: true,
  // Keeps each dynamic import in a file of its own, which is read only when it is needed.
  splitting: true,
  external: EXTERNAL_PACKAGES,
  banner: { js: COMMONJS_BANNER },
} satisfies BuildOptions;

/** Writes `<outputDirectory>/<name>/index.js`, from where `node_modules` must be resolvable. */
export function buildNodeProgram(
  name: 'main' | 'cli',
  outputDirectory: string,
  firebaseConfig: FirebaseConfig | null,
) {
  return build({
    ...NODE_BUNDLE_OPTIONS,
    entryPoints: [join(import.meta.dirname, 'src', name, 'index.ts')],
    outdir: join(outputDirectory, name),
    minify: true,
    sourcemap: true,
    metafile: true,
    define: { FIREBASE_CONFIG: JSON.stringify(firebaseConfig) },
  });
}
