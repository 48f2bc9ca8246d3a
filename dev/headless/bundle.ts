import { join, parse } from 'node:path';
import { build } from 'esbuild';

/** These load native code, WebAssembly or data files from their own directory. */
const EXTERNAL_PACKAGES = ['node-sqlite3-wasm', 'sharp', 'firebase'];

/** Bundled CommonJS packages call `require`, which an ES module lacks. */
const COMMONJS_BANNER = `import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

/**
 * Bundles a Node entry point, and returns the bundle's path. It runs without the time and memory
 * that tsx adds. `node_modules` must be resolvable from `outputDirectory`.
 */
export async function bundleEntry(entryPath: string, outputDirectory: string): Promise<string> {
  await build({
    entryPoints: [entryPath],
    outdir: outputDirectory,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    bundle: true,
    splitting: true,
    external: EXTERNAL_PACKAGES,
    banner: { js: COMMONJS_BANNER },
  });
  return join(outputDirectory, `${parse(entryPath).name}.js`);
}
