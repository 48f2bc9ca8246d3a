import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const PHONE_DIRECTORY = join(ROOT_DIRECTORY, 'apps/phone');
export const MODULES_DIRECTORY = join(PHONE_DIRECTORY, 'modules');
export const CACHE_DIRECTORY = join(ROOT_DIRECTORY, '.cache');

const phoneRequire = createRequire(join(PHONE_DIRECTORY, 'package.json'));

/** Returns the standard output, or rejects with both output streams. */
export function runCommand(command: string, args: string[], cwd = ROOT_DIRECTORY): Promise<string> {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  return new Promise((resolve, reject) => {
    execFile(command, args, { cwd, env, maxBuffer: Infinity }, (error, stdout) => {
      if (error) reject(new Error(`${error.message}\n${stdout}`));
      else resolve(stdout);
    });
  });
}

export function runExpoScript(
  name: 'cli' | 'autolinking',
  args: string[],
  cwd = PHONE_DIRECTORY,
): Promise<string> {
  const script = join(phoneRequire.resolve('expo/package.json'), '../bin', name);
  return runCommand(process.execPath, [script, ...args], cwd);
}

/** The directory is inside the repository, so that packages resolve from it. */
export async function withTemporaryDirectory<Result>(
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const directory = await mkdtemp(join(CACHE_DIRECTORY, 'check-android-'));
  try {
    return await operation(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

export async function listFiles(directory: string, extension: string): Promise<string[]> {
  const paths = await readdir(directory, { recursive: true });
  return paths.filter((path) => path.endsWith(extension)).map((path) => join(directory, path));
}

export function readTextFiles(paths: string[]): Promise<string[]> {
  return Promise.all(paths.map((path) => readFile(path, 'utf8')));
}

export async function listModuleNames(): Promise<string[]> {
  return (await readdir(MODULES_DIRECTORY)).filter((name) => name.startsWith('nearside-'));
}

/** Runs `check` for each local module, and prefixes each problem with the module's name. */
export async function checkEachModule(
  check: (directory: string) => Promise<string[]>,
): Promise<string[]> {
  const problems: string[] = [];
  for (const name of await listModuleNames()) {
    const moduleProblems = await check(join(MODULES_DIRECTORY, name));
    problems.push(...moduleProblems.map((problem) => `${name}: ${problem}`));
  }
  return problems;
}

/** Returns the first capture group of each match of the global `pattern`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}
