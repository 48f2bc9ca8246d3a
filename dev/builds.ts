import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS, MINUTE_MS } from '@nearside/protocol';
import { execa } from 'execa';
import { lock } from 'proper-lockfile';
import { glob } from 'tinyglobby';
import { ROOT_DIRECTORY } from './process';

const CACHE_DIRECTORY = join(ROOT_DIRECTORY, '.cache/builds');
const LOCK_OPTIONS = { stale: MINUTE_MS, retries: { retries: 1200, factor: 1, minTimeout: 500 } };
const SHARED_SOURCES = ['package-lock.json', 'packages/*/src/**'];
const IGNORED_SOURCES = [
  '**/node_modules/**',
  '**/*.test.*',
  'apps/phone/src/platform/android/**',
  'dev/stand-ins/{desktop,node}/**',
];

const TARGETS = {
  phone: {
    directory: 'dev/phone-preview',
    sources: [
      'apps/phone/{src,assets}/**',
      'dev/{phone-preview,stand-ins,sample-data,devices,preview-server}/**',
    ],
    getCommand: (outputDirectory: string) => [
      'expo',
      'export',
      '--platform',
      'web',
      '--no-minify',
      '--output-dir',
      outputDirectory,
    ],
  },
  desktop: {
    directory: 'apps/desktop',
    sources: [
      'apps/desktop/{src/ui,src/shared,public}/**',
      'apps/desktop/{index.html,vite.config.ts}',
    ],
    getCommand: (outputDirectory: string) => [
      'vite',
      'build',
      '--emptyOutDir',
      '--outDir',
      outputDirectory,
    ],
  },
};
type Target = keyof typeof TARGETS;

async function hashSources(target: Target): Promise<string> {
  const paths = await glob([...SHARED_SOURCES, ...TARGETS[target].sources], {
    cwd: ROOT_DIRECTORY,
    ignore: IGNORED_SOURCES,
  });
  const hash = createHash('sha256');
  for (const path of paths.sort())
    hash.update(path).update(await readFile(join(ROOT_DIRECTORY, path)));
  return hash.digest('hex').slice(0, 16);
}

/** Most recently used first. */
async function listBuilds(targetDirectory: string) {
  const builds = await Promise.all(
    (await readdir(targetDirectory)).map(async (name) => {
      const path = join(targetDirectory, name);
      return { path, usedAt: (await stat(path)).mtimeMs };
    }),
  );
  return builds.sort((first, second) => second.usedAt - first.usedAt);
}

async function removeUnusedBuilds(targetDirectory: string): Promise<void> {
  for (const { path, usedAt } of await listBuilds(targetDirectory)) {
    if (Date.now() - usedAt > DAY_MS) await rm(path, { recursive: true, force: true });
  }
}

/** Publishes by renaming, so that concurrent runs never serve a partial build. */
async function build(target: Target, buildDirectory: string): Promise<void> {
  const { directory, getCommand } = TARGETS[target];
  const cwd = join(ROOT_DIRECTORY, directory);
  // `expo export` writes only inside its project.
  await mkdir(join(cwd, 'dist'), { recursive: true });
  const outputDirectory = await mkdtemp(join(cwd, 'dist/build-'));
  console.log(`Building the ${target} UI…`);
  try {
    await execa({
      cwd,
      preferLocal: true,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
    })`${getCommand(outputDirectory)}`;
    await rename(outputDirectory, buildDirectory);
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

/**
 * Returns the directory of a UI's web build, and builds it unless one exists for the current
 * sources. For a target listed in NEARSIDE_REUSE_BUILDS, the most recent build is taken as it is.
 */
export async function ensureBuild(target: Target): Promise<string> {
  const targetDirectory = join(CACHE_DIRECTORY, target);
  await mkdir(targetDirectory, { recursive: true });
  const [latestBuild] = await listBuilds(targetDirectory);
  if (latestBuild && process.env.NEARSIDE_REUSE_BUILDS?.includes(target)) return latestBuild.path;

  // Concurrent runs wait for one build instead of each making the same.
  const releaseLock = await lock(targetDirectory, LOCK_OPTIONS);
  try {
    const buildDirectory = join(targetDirectory, await hashSources(target));
    if (!existsSync(buildDirectory)) await build(target, buildDirectory);
    await utimes(buildDirectory, new Date(), new Date());
    await removeUnusedBuilds(targetDirectory);
    return buildDirectory;
  } finally {
    await releaseLock();
  }
}
