// Runs the CLI from source. One in-memory bundle starts about three times faster than a
// TypeScript loader, which handles each module separately.
import { Buffer } from 'node:buffer';
import { join } from 'node:path';
import { build } from 'esbuild';

const entryPath = join(import.meta.dirname, 'src', 'cli', 'index.ts');
const { outputFiles } = await build({
  entryPoints: [entryPath],
  platform: 'node',
  format: 'esm',
  bundle: true,
  minify: true,
  write: false,
  // Bundled CommonJS packages call `require`, which an ES module lacks.
  banner: {
    js: `const require = process.getBuiltinModule('node:module').createRequire(${JSON.stringify(entryPath)});`,
  },
  footer: { js: '//# sourceURL=nearside-cli.js' },
});
await import(
  `data:text/javascript;base64,${Buffer.from(outputFiles[0].contents).toString('base64')}`
);
