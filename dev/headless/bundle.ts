import { join, parse } from 'node:path';
import { NODE_BUNDLE_OPTIONS } from '@nearside/desktop/build-node-program';
import { build } from 'esbuild';

/** These load native code or WebAssembly from their own directory. */
const EXTERNAL_PACKAGES = ['node-sqlite3-wasm', 'sharp'];

/**
 * Bundles a Node entry point, and returns the bundle's path. It runs without the time and memory
 * that tsx adds. `node_modules` must be resolvable from `outputDirectory`.
 */
export async function bundleEntry(entryPath: string, outputDirectory: string): Promise<string> {
  await build({
    ...NODE_BUNDLE_OPTIONS,
    entryPoints: [entryPath],
    outdir: outputDirectory,
    external: [...NODE_BUNDLE_OPTIONS.external, ...EXTERNAL_PACKAGES],
  });
  return join(outputDirectory, `${parse(entryPath).name}.js`);
}
