import { build } from 'esbuild';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import manifest from '../package.json' with { type: 'json' };

/** Writes a deployable source directory: Cloud Build cannot install workspace packages. */
export async function bundleFunctions(outputDirectory: string): Promise<void> {
  const dependencies = {
    'firebase-admin': manifest.dependencies['firebase-admin'],
    'firebase-functions': manifest.dependencies['firebase-functions'],
  };
  await build({
    entryPoints: [fileURLToPath(new URL('../src/index.ts', import.meta.url))],
    outfile: path.join(outputDirectory, 'index.cjs'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: Object.keys(dependencies),
  });
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify({ name: 'nearside-functions', private: true, main: 'index.cjs', dependencies }),
  );
}
